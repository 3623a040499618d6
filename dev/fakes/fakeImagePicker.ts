import { RequestError } from '../../domain/core/errors';
import type { ImagePicker } from '../../src/services/imagePicker';

function chooseFiles(isMultiple: boolean): Promise<File[]> {
  return new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = 'image/jpeg,image/png';
    input.multiple = isMultiple;
    input.addEventListener('change', () => resolve(Array.from(input.files ?? [])));
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  });
}

/** The browser's file chooser stands in for both sources. It returns files without resizing them. */
export function createFakeImagePicker(isCameraAllowed: () => boolean): ImagePicker {
  return {
    async pickImages(source) {
      if (source === 'camera' && !isCameraAllowed()) {
        throw new RequestError(403, 'camera_denied', 'the fake device blocks camera access');
      }
      const files = await chooseFiles(source === 'library');
      return Promise.all(files.map(async file => new Uint8Array(await file.arrayBuffer())));
    },
  };
}
