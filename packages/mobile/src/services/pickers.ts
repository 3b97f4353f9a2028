export interface PickedFile {
  /** A temporary copy, or another app's document that is readable until this process ends. */
  uri: string;
  name: string;
  sizeBytes: number | null;
  mtimeMs: number | null;
}

/** A picker that the user dismisses returns null or no files. */
export interface Pickers {
  requestPermission(source: "camera" | "gallery"): Promise<boolean>;
  /** Without it, Android removes the GPS tags from each photo and video that the app reads. */
  requestMediaLocation(): Promise<boolean>;
  takePhoto(): Promise<PickedFile | null>;
  /** Returns the photo, once, if Android ended the app while the camera was open. */
  recoverPhoto(): Promise<PickedFile | null>;
  /** Photos and videos, neither converted nor compressed. */
  pickMedia(): Promise<PickedFile[]>;
  pickFiles(): Promise<PickedFile[]>;
  pickFile(): Promise<PickedFile | null>;
}
