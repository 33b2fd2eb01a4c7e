export interface PickedImage {
  /** In pixels. */
  width: number;
  height: number;
  /** The size in bytes. */
  size: number;
  readBytes(): Promise<Uint8Array>;
  /** Deletes the app's temporary copy. The user's own photo is not affected. */
  deleteCopy(): Promise<void>;
}

/** `width` and `height` give the crop frame its aspect ratio, and the result is scaled to fit them. */
export interface CropOptions {
  /** In pixels. */
  width: number;
  height: number;
  isAspectRatioLocked: boolean;
}

/** Picking and cropping resolve null when the user cancels. */
export interface ImagePicker {
  /** Rejects with `PhotoAccessDeniedError` when the permission is refused. */
  pickImage(): Promise<PickedImage | null>;
  /** As `pickImage`, but a cancelled picker resolves an empty array. */
  pickImages(): Promise<PickedImage[]>;
  /** `uri` comes from `FileStorage.getFileUri`. That file is not changed. */
  cropImage(uri: string, options: CropOptions): Promise<PickedImage | null>;
  openPermissionSettings(): Promise<void>;
}

export class PhotoAccessDeniedError extends Error {
  constructor() {
    super('Photo library permission is denied');
    this.name = 'PhotoAccessDeniedError';
  }
}
