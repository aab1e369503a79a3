/** G.711 μ-law stores a 16-bit sample in one byte: sign, 3-bit exponent and 4-bit mantissa. */

const BIAS = 0x84;
const MAX_MAGNITUDE = 0x7fff;

function encodeSample(sample) {
  const sign = sample < 0 ? 0x80 : 0;
  const magnitude = Math.min(Math.abs(sample) + BIAS, MAX_MAGNITUDE);
  const exponent = 24 - Math.clz32(magnitude);
  const mantissa = (magnitude >> (exponent + 3)) & 0x0f;
  return ~(sign | (exponent << 4) | mantissa) & 0xff;
}

function decodeSample(byte) {
  const bits = ~byte;
  const magnitude = ((((bits & 0x0f) << 3) + BIAS) << ((bits >> 4) & 0x07)) - BIAS;
  return bits & 0x80 ? -magnitude : magnitude;
}

let encodingTable = null;

/** Returns the μ-law byte of every 16-bit pattern. The phone encodes 16,000 samples a second. */
function getEncodingTable() {
  encodingTable ??= new Uint8Array(0x10000).map((_, bits) => encodeSample((bits << 16) >> 16));
  return encodingTable;
}

/** Converts little-endian 16-bit PCM bytes to μ-law bytes. An odd trailing byte is ignored. */
export function encodeMulaw(pcmBytes) {
  const table = getEncodingTable();
  const mulawBytes = new Uint8Array(pcmBytes.length >> 1);
  for (let index = 0; index < mulawBytes.length; index += 1) {
    mulawBytes[index] = table[pcmBytes[index * 2] | (pcmBytes[index * 2 + 1] << 8)];
  }
  return mulawBytes;
}

/** Converts μ-law bytes to an Int16Array of samples. */
export function decodeMulaw(mulawBytes) {
  return new Int16Array(mulawBytes).map(decodeSample);
}
