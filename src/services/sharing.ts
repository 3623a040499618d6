export interface SharedContent {
  title: string;
  message: string;
}

export interface Sharing {
  /** Opens the system's share sheet. Cancelling it is not an error. */
  shareContent: (content: SharedContent) => Promise<void>;
}
