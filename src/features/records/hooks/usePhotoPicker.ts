import { useMutation } from '@tanstack/react-query';
import {
  assertAttachmentCapacity,
  MAX_ATTACHMENT_COUNT,
} from '../../../../domain/records/attachments';
import { parsePhoto, type Photo } from '../../../../domain/records/photos/photo';
import { getErrorCode } from '../../../api/apiErrors';
import type { ImageSource } from '../../../services/imagePicker';
import { useServices } from '../../../services/ServicesContext';

interface PhotoPicker {
  pickPhotos: (source: ImageSource) => void;
  /** The source whose photos are being chosen or stored. */
  activeSource: ImageSource | null;
  /** Why the latest selection was refused, wholly or in part. */
  errorCodes: string[];
}

export function usePhotoPicker(
  photoCount: number,
  onAdd: (photo: Photo) => Promise<void> | void,
): PhotoPicker {
  const { imagePicker } = useServices();

  /** A refused file does not prevent the others. */
  async function addPhotos(source: ImageSource): Promise<string[]> {
    const errorCodes = new Set<string>();
    let addedCount = 0;
    for (const content of await imagePicker.pickImages(source, MAX_ATTACHMENT_COUNT - photoCount)) {
      try {
        // Not every system picker enforces its selection limit.
        assertAttachmentCapacity(photoCount + addedCount);
        await onAdd(parsePhoto(content));
        addedCount++;
      } catch (error) {
        errorCodes.add(getErrorCode(error));
      }
    }
    return [...errorCodes];
  }

  const selection = useMutation({ mutationFn: addPhotos });
  return {
    pickPhotos: selection.mutate,
    activeSource: selection.isPending ? selection.variables : null,
    errorCodes: selection.error ? [getErrorCode(selection.error)] : (selection.data ?? []),
  };
}
