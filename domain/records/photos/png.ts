import { concatenateBytes, createDataView, readBytes } from './bytes';

export const PNG_SIGNATURE = '\x89PNG\r\n\x1a\n';

// The length, the type and the checksum.
const CHUNK_OVERHEAD_BYTE_COUNT = 12;
const MAX_CHUNK_COUNT = 20_000;

const IMAGE_CHUNK_TYPES = ['IHDR', 'PLTE', 'IDAT', 'IEND', 'tRNS', 'pHYs'];
const COLOR_CHUNK_TYPES = ['bKGD', 'cHRM', 'cICP', 'gAMA', 'iCCP', 'sBIT', 'sRGB'];

/** Drops the Exif, text and unknown chunks. Throws a RangeError for a damaged file. */
export function removePngMetadata(bytes: Uint8Array): Uint8Array {
  const view = createDataView(bytes);
  const parts = [bytes.subarray(0, PNG_SIGNATURE.length)];
  let hasImageData = false;
  let offset = PNG_SIGNATURE.length;
  for (let chunkCount = 0; chunkCount < MAX_CHUNK_COUNT; chunkCount++) {
    const chunk = readBytes(bytes, offset, CHUNK_OVERHEAD_BYTE_COUNT + view.getUint32(offset));
    const type = String.fromCharCode(...chunk.subarray(4, 8));
    if (IMAGE_CHUNK_TYPES.includes(type) || COLOR_CHUNK_TYPES.includes(type)) {
      parts.push(chunk);
    }
    if (type === 'IEND') {
      if (!hasImageData) {
        throw new RangeError('the image has no IDAT chunk');
      }
      return concatenateBytes(parts);
    }
    hasImageData ||= type === 'IDAT';
    offset += chunk.length;
  }
  throw new RangeError(`the image has more than ${MAX_CHUNK_COUNT} chunks`);
}
