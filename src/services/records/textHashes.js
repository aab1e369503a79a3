import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';

const HASH_LENGTH = 24;

export function hashText(text) {
  return bytesToHex(sha256(utf8ToBytes(text))).slice(0, HASH_LENGTH);
}

/** Identifies the version of one text field of `record` without retaining its text. */
export function hashTextField(record, field) {
  return hashText(`${field}:${record[field] ?? ''}`);
}
