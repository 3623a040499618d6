/** Files that only this app reads and that backups omit. Paths are relative. */
export interface FileStorage {
  /** Resolves with no names when `directory` is absent. */
  listFileNames: (directory: string) => Promise<string[]>;
  readFile: (path: string) => Promise<Uint8Array>;
  /** Creates missing directories. The file appears complete or not at all. */
  writeFile: (path: string, content: Uint8Array) => Promise<void>;
  /** An absent file is not an error. */
  deleteFile: (path: string) => Promise<void>;
  /** Returns a URI that `Image` and `Sharing` accept until the app restarts. */
  getFileUri: (path: string) => Promise<string>;
}
