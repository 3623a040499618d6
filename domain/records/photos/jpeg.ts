import { concatenateBytes, createDataView, hasSignature, readBytes } from './bytes';
import { buildOrientationSegment, readOrientation } from './exif';

export const JPEG_SIGNATURE = '\xff\xd8\xff';

const MARKER_PREFIX = 0xff;
const MARKERS = {
  firstAssigned: 0xc0,
  firstRestart: 0xd0,
  lastRestart: 0xd7,
  endOfImage: 0xd9,
  startOfScan: 0xda,
  firstApplication: 0xe0,
};
const MARKER_BYTE_COUNT = 2;
const PAYLOAD_OFFSET = 4;
const MAX_SEGMENT_COUNT = 1_000;

/** The application segments that decide how colours are decoded. */
const COLOR_SEGMENT_SIGNATURES = ['JFIF\0', 'ICC_PROFILE\0', 'Adobe'];

/** Skips compressed data, in which 0xFF precedes only 0x00, a restart marker or a fill byte. */
function findMarkerOffset(bytes: Uint8Array, startOffset: number): number {
  let offset = bytes.indexOf(MARKER_PREFIX, startOffset);
  while (offset !== -1) {
    const marker = bytes[offset + 1] ?? 0;
    const isRestart = marker >= MARKERS.firstRestart && marker <= MARKERS.lastRestart;
    if (marker !== 0 && marker !== MARKER_PREFIX && !isRestart) {
      return offset;
    }
    offset = bytes.indexOf(MARKER_PREFIX, offset + 1);
  }
  throw new RangeError(`no marker follows offset ${startOffset}`);
}

/** Returns the part of an application or comment segment that affects the picture. */
function reduceMetadataSegment(segment: Uint8Array): Uint8Array {
  if (COLOR_SEGMENT_SIGNATURES.some(name => hasSignature(segment, name, PAYLOAD_OFFSET))) {
    return segment;
  }
  const orientation = hasSignature(segment, 'Exif\0', PAYLOAD_OFFSET) && readOrientation(segment);
  return orientation ? buildOrientationSegment(orientation) : new Uint8Array();
}

/**
 * Keeps the picture, its colour profile and its orientation. Bytes after the image are dropped,
 * because a motion photo's video has a location of its own. Throws a RangeError for a damaged file.
 */
export function removeJpegMetadata(bytes: Uint8Array): Uint8Array {
  const view = createDataView(bytes);
  const parts = [bytes.subarray(0, MARKER_BYTE_COUNT)];
  let hasScan = false;
  let offset = findMarkerOffset(bytes, MARKER_BYTE_COUNT);
  while (parts.length < MAX_SEGMENT_COUNT) {
    const marker = view.getUint8(offset + 1);
    if (marker < MARKERS.firstAssigned) {
      throw new RangeError(`the marker (${marker}) at offset ${offset} is reserved`);
    }
    if (marker === MARKERS.endOfImage) {
      if (!hasScan) {
        throw new RangeError('the image has no scan');
      }
      return concatenateBytes([...parts, readBytes(bytes, offset, MARKER_BYTE_COUNT)]);
    }
    const byteCount = MARKER_BYTE_COUNT + view.getUint16(offset + MARKER_BYTE_COUNT);
    const segment = readBytes(bytes, offset, byteCount);
    const nextOffset = findMarkerOffset(bytes, offset + byteCount);
    if (marker === MARKERS.startOfScan) {
      hasScan = true;
      parts.push(bytes.subarray(offset, nextOffset));
    } else {
      parts.push(marker >= MARKERS.firstApplication ? reduceMetadataSegment(segment) : segment);
    }
    offset = nextOffset;
  }
  throw new RangeError(`the image has more than ${MAX_SEGMENT_COUNT} segments`);
}
