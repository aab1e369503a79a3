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

/** Converts little-endian 16-bit PCM bytes to μ-law bytes. An odd trailing byte is ignored. */
export function encodeMulaw(pcmBytes) {
  const view = new DataView(pcmBytes.buffer, pcmBytes.byteOffset, pcmBytes.length);
  const mulawBytes = new Uint8Array(pcmBytes.length >> 1);
  for (let index = 0; index < mulawBytes.length; index += 1) {
    mulawBytes[index] = encodeSample(view.getInt16(index * 2, true));
  }
  return mulawBytes;
}

/** Converts μ-law bytes to an Int16Array of samples. */
export function decodeMulaw(mulawBytes) {
  return new Int16Array(mulawBytes).map(decodeSample);
}
