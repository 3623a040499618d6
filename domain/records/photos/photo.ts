import { RequestError } from '../../core/errors';
import { hasSignature } from './bytes';
import { JPEG_SIGNATURE, removeJpegMetadata } from './jpeg';
import { PNG_SIGNATURE, removePngMetadata } from './png';

export const MAX_PHOTO_BYTE_COUNT = 10 * 1024 * 1024;

/** A complete image without location data or other metadata. */
export interface Photo {
  contentType: 'image/jpeg' | 'image/png';
  content: Uint8Array;
}

const FORMATS = [
  { contentType: 'image/jpeg', signature: JPEG_SIGNATURE, removeMetadata: removeJpegMetadata },
  { contentType: 'image/png', signature: PNG_SIGNATURE, removeMetadata: removePngMetadata },
] as const;

/** The content decides the type, because file names and pickers report it wrongly. */
export function parsePhoto(bytes: Uint8Array): Photo {
  if (bytes.length === 0) {
    throw new RequestError(400, 'photo_damaged', 'the photo is empty');
  }
  if (bytes.length > MAX_PHOTO_BYTE_COUNT) {
    const message = `the photo (${bytes.length} bytes) exceeds ${MAX_PHOTO_BYTE_COUNT} bytes`;
    throw new RequestError(413, 'photo_too_large', message);
  }
  const format = FORMATS.find(({ signature }) => hasSignature(bytes, signature));
  if (format === undefined) {
    throw new RequestError(400, 'photo_type_unsupported', 'the photo must be a JPEG or PNG image');
  }
  try {
    return { contentType: format.contentType, content: format.removeMetadata(bytes) };
  } catch (error) {
    throw new RequestError(400, 'photo_damaged', `the photo is damaged: ${String(error)}`);
  }
}
