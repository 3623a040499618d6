export type ImageSource = 'camera' | 'library';

export interface ImagePicker {
  /**
   * Resolves with the content of up to `maxCount` files, or with none when the user cancels. The
   * content is not validated. Rejects with the code `camera_denied` when camera access is off.
   */
  pickImages: (source: ImageSource, maxCount: number) => Promise<Uint8Array[]>;
}
