import { createDataView, hasSignature } from './bytes';

// The marker, the length and "Exif\0\0" precede the TIFF header.
const TIFF_HEADER_OFFSET = 10;
const ENTRY_BYTE_COUNT = 12;
const ORIENTATION_TAG = 0x0112;

/** Returns null when the Exif `segment` has no orientation or is malformed, as viewers then ignore it. */
export function readOrientation(segment: Uint8Array): number | null {
  const tiff = createDataView(segment.subarray(TIFF_HEADER_OFFSET));
  const isLittleEndian = hasSignature(segment, 'II', TIFF_HEADER_OFFSET);
  try {
    const directoryOffset = tiff.getUint32(4, isLittleEndian);
    const entryCount = tiff.getUint16(directoryOffset, isLittleEndian);
    for (let index = 0; index < entryCount; index++) {
      const entryOffset = directoryOffset + 2 + index * ENTRY_BYTE_COUNT;
      if (tiff.getUint16(entryOffset, isLittleEndian) === ORIENTATION_TAG) {
        return tiff.getUint16(entryOffset + 8, isLittleEndian);
      }
    }
    return null;
  } catch {
    return null;
  }
}

/** Builds an Exif segment whose only entry is `orientation`. */
export function buildOrientationSegment(orientation: number): Uint8Array {
  const segmentHeader = [0xff, 0xe1, 0, 34, 0x45, 0x78, 0x69, 0x66, 0, 0];
  const bigEndianTiffHeader = [0x4d, 0x4d, 0, 42, 0, 0, 0, 8];
  const entryCount = [0, 1];
  const orientationEntry = [0x01, 0x12, 0, 3, 0, 0, 0, 1, 0, orientation, 0, 0];
  const nextDirectoryOffset = [0, 0, 0, 0];
  return Uint8Array.from(
    [segmentHeader, bigEndianTiffHeader, entryCount, orientationEntry, nextDirectoryOffset].flat(),
  );
}
