export interface SharedContent {
  title: string;
  message: string;
  /** Images, as URIs from `FileStorage`. */
  imageUris?: readonly string[];
}

export interface Sharing {
  /** Opens the system's share sheet. Cancelling it is not an error. */
  shareContent: (content: SharedContent) => Promise<void>;
  /** Deletes the copies that the latest share left for the receiving app. */
  deleteSharedFiles: () => Promise<void>;
}
