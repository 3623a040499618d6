export interface SharedContent {
  title: string;
  message: string;
  /** Images, as URIs from `FileStorage`. */
  imageUris?: readonly string[];
}

export interface SharedDownload {
  title: string;
  fileName: string;
  url: string;
  headers: Record<string, string>;
}

export interface Sharing {
  /** Opens the system's share sheet. Cancelling it is not an error. */
  shareContent: (content: SharedContent) => Promise<void>;
  /** Downloads a file, then opens the share sheet for it. */
  shareDownload: (download: SharedDownload) => Promise<void>;
  /** Deletes the copies that the latest share left for the receiving app. */
  deleteSharedFiles: () => Promise<void>;
}
