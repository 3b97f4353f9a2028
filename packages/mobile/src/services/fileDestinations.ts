/** The locations and apps that can receive a downloaded file. Each uses the file's own name. */
export interface FileDestinations {
  /** The app's directory in iOS Files. Null where the user must choose a directory. */
  getDefaultDirectory(): string | null;
  /** Access outlives the process. Returns null when the user dismisses the picker. */
  pickDirectory(): Promise<{ uri: string; name: string } | null>;
  /** False once the directory was deleted or its access revoked. */
  isDirectoryAvailable(directoryUri: string): boolean;
  /** Returns the new URI, or null when the name is taken. Never replaces a file. */
  moveToDirectory(fileUri: string, directoryUri: string): Promise<string | null>;
  requestGalleryPermission(): Promise<boolean>;
  saveToGallery(fileUri: string): Promise<void>;
  shareFile(fileUri: string): Promise<void>;
  /** Also takes a result of `moveToDirectory`. Rejects when no app opens the file's type. */
  openFile(fileUri: string): Promise<void>;
}
