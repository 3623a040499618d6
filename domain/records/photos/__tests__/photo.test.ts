import fc from 'fast-check';
import {
  addJpegSegment,
  GEOTAGGED_PHOTO,
  GPS_AREA_TEXT,
  HEIC_HEADER,
  PNG_PHOTO,
} from '../../../../dev/harness/photoSamples';
import { RECEIPT_PHOTO } from '../../../../dev/harness/records';
import { parsePhoto } from '../photo';

function removeMetadata(bytes) {
  return Buffer.from(parsePhoto(bytes).content);
}

function addPngChunk(type) {
  const chunk = Buffer.from(`\0\0\0\0${type}${GPS_AREA_TEXT}\0\0\0\0`);
  chunk.writeUInt32BE(GPS_AREA_TEXT.length);
  const headerEndOffset = 33;
  return Buffer.concat([
    PNG_PHOTO.subarray(0, headerEndOffset),
    chunk,
    PNG_PHOTO.subarray(headerEndOffset),
  ]);
}

it.each([
  ['image/jpeg', RECEIPT_PHOTO],
  ['image/png', PNG_PHOTO],
])('leaves an %s without metadata unchanged', (contentType, bytes) => {
  expect(parsePhoto(bytes)).toEqual({ contentType, content: new Uint8Array(bytes) });
});

it('reduces Exif data with a location to its orientation', () => {
  const orientationOnlyExif = Buffer.from(
    '457869660000' + '4d4d002a00000008' + '0001' + '011200030000000100060000' + '00000000',
    'hex',
  );
  expect(removeMetadata(GEOTAGGED_PHOTO)).toEqual(addJpegSegment(0xe1, orientationOnlyExif));
});

it('leaves its own output unchanged', () => {
  expect(removeMetadata(removeMetadata(GEOTAGGED_PHOTO))).toEqual(removeMetadata(GEOTAGGED_PHOTO));
});

it.each([
  ['XMP', addJpegSegment(0xe1, Buffer.from(`http://ns.adobe.com/xap/1.0/\0${GPS_AREA_TEXT}`))],
  ['IPTC', addJpegSegment(0xed, Buffer.from(`Photoshop 3.0\0${GPS_AREA_TEXT}`))],
  ['a comment', addJpegSegment(0xfe, Buffer.from(GPS_AREA_TEXT))],
  ['malformed Exif', addJpegSegment(0xe1, Buffer.from(`Exif\0\0${GPS_AREA_TEXT}`))],
  ['an appended image', Buffer.concat([RECEIPT_PHOTO, GEOTAGGED_PHOTO])],
])('removes %s from a JPEG', (_description, bytes) => {
  expect(removeMetadata(bytes)).toEqual(RECEIPT_PHOTO);
});

it.each(['eXIf', 'iTXt', 'tEXt', 'zTXt'])('removes the %s chunk from a PNG', type => {
  expect(removeMetadata(addPngChunk(type))).toEqual(PNG_PHOTO);
});

it.each([
  ['an empty file', 'photo_damaged', Buffer.alloc(0)],
  ['a JPEG without a scan', 'photo_damaged', Buffer.from('ffd8ffd9', 'hex')],
  ['a JPEG with a reserved marker', 'photo_damaged', addJpegSegment(0x9f, Buffer.alloc(4))],
  ['HEIC', 'photo_type_unsupported', HEIC_HEADER],
  ['a PDF', 'photo_type_unsupported', Buffer.from('%PDF-1.7')],
  ['an SVG', 'photo_type_unsupported', Buffer.from('<svg/>')],
  ['a file above 10 MB', 'photo_too_large', Buffer.concat([RECEIPT_PHOTO], 10 * 1024 * 1024 + 1)],
])('rejects %s with %s', (_description, code, bytes) => {
  expect(() => parsePhoto(bytes)).toThrow(expect.objectContaining({ code }));
});

it.each([
  ['JPEG', GEOTAGGED_PHOTO],
  ['PNG', PNG_PHOTO],
])('rejects a %s that is truncated at any length', (_format, bytes) => {
  fc.assert(
    fc.property(fc.integer({ min: 8, max: bytes.length - 1 }), byteCount => {
      expect(() => parsePhoto(bytes.subarray(0, byteCount))).toThrow('the photo is damaged');
    }),
    { seed: 5 },
  );
});
