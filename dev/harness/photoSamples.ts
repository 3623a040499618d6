import { RECEIPT_PHOTO } from './records';

export const GPS_AREA_TEXT = '33.8568S 151.2153E';

/** One pixel, without metadata. */
export const PNG_PHOTO = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==',
  'base64',
);

export const HEIC_HEADER = Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic', 'latin1');

/** Returns the receipt with a segment inserted after its start marker. */
export function addJpegSegment(marker: number, payload: Buffer): Buffer {
  const header = Buffer.from([0xff, marker, 0, 0]);
  header.writeUInt16BE(payload.length + 2, 2);
  return Buffer.concat([RECEIPT_PHOTO.subarray(0, 2), header, payload, RECEIPT_PHOTO.subarray(2)]);
}

const EXIF_PARTS = {
  littleEndianHeader: '49492a0008000000',
  entryCount: '0200',
  orientation: '120103000100000006000000',
  gpsDirectoryOffset: '258804000100000026000000',
  end: '00000000',
  gpsEntryCount: '0100',
  gpsAreaOffset: '1c0007001200000038000000',
  gpsEnd: '00000000',
};

/** The receipt with a GPS directory and orientation 6, a quarter turn clockwise. */
export const GEOTAGGED_PHOTO = addJpegSegment(
  0xe1,
  Buffer.concat([
    Buffer.from('Exif\0\0'),
    Buffer.from(Object.values(EXIF_PARTS).join(''), 'hex'),
    Buffer.from(GPS_AREA_TEXT),
  ]),
);
