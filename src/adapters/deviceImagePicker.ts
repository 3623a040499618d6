import { Platform } from 'react-native';
import {
  launchCamera,
  launchImageLibrary,
  type ImagePickerResponse,
  type OptionsCommon,
} from 'react-native-image-picker';
import { PERMISSIONS, request as requestPermission, RESULTS } from 'react-native-permissions';
import { RequestError } from '../../domain/core/errors';
import type { ImagePicker } from '../services/imagePicker';
import { deletePathIfPresent, readFileBytes } from './deviceFileStorage';

// A quality below 1 makes both platforms encode the image again, which turns HEIC into JPEG. When
// decoding fails, Android returns the original file with its location, so parsePhoto removes that.
const PICKER_OPTIONS: OptionsCommon = {
  mediaType: 'photo',
  maxWidth: 2048,
  maxHeight: 2048,
  quality: 0.8,
};

async function takePhoto(): Promise<ImagePickerResponse> {
  // On iOS the picker opens the camera without checking access. Android's camera app needs none.
  if (
    Platform.OS === 'ios' &&
    (await requestPermission(PERMISSIONS.IOS.CAMERA)) === RESULTS.BLOCKED
  ) {
    throw new RequestError(403, 'camera_denied', 'camera access is blocked');
  }
  return launchCamera(PICKER_OPTIONS);
}

async function consumeTemporaryFile(uri: string): Promise<Uint8Array> {
  try {
    return await readFileBytes(uri);
  } finally {
    await deletePathIfPresent(uri);
  }
}

export const deviceImagePicker: ImagePicker = {
  async pickImages(source, maxCount) {
    const {
      assets = [],
      errorCode,
      errorMessage,
    } = source === 'camera'
      ? await takePhoto()
      : await launchImageLibrary({ ...PICKER_OPTIONS, selectionLimit: maxCount });
    if (errorCode !== undefined) {
      const code = source === 'camera' ? 'camera_unavailable' : 'photo_damaged';
      throw new RequestError(400, code, `the image picker failed (${errorCode}): ${errorMessage}`);
    }
    return Promise.all(assets.flatMap(asset => asset.uri ?? []).map(consumeTemporaryFile));
  },
};
