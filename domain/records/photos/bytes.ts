/** Its getters throw a RangeError past the end of `bytes`. */
export function createDataView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

/** Unlike `subarray`, it throws a RangeError past the end of `bytes`. */
export function readBytes(bytes: Uint8Array, offset: number, byteCount: number): Uint8Array {
  if (offset + byteCount > bytes.length) {
    throw new RangeError(
      `${byteCount} bytes at offset ${offset} exceed the length (${bytes.length})`,
    );
  }
  return bytes.subarray(offset, offset + byteCount);
}

/** Each character of `signature` stands for one byte. */
export function hasSignature(bytes: Uint8Array, signature: string, offset = 0): boolean {
  return String.fromCharCode(...bytes.subarray(offset, offset + signature.length)) === signature;
}

export function concatenateBytes(parts: readonly Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(parts.reduce((byteCount, part) => byteCount + part.length, 0));
  let offset = 0;
  for (const part of parts) {
    bytes.set(part, offset);
    offset += part.length;
  }
  return bytes;
}
