import {
  PhotoAccessDeniedError,
  type ImagePicker,
  type PickedImage,
} from '../../src/platform/ImagePicker';

/** Returns queued images in order. With none queued, it acts as a cancelled picker. */
export class MemoryImagePicker implements ImagePicker {
  isAccessGranted = true;
  private readonly images: PickedImage[] = [];

  enqueueImage(bytes: Uint8Array, overrides: Partial<PickedImage> = {}): void {
    this.images.push({
      width: 1,
      height: 1,
      size: bytes.length,
      readBytes: async () => bytes,
      deleteCopy: async () => {},
      ...overrides,
    });
  }

  async pickImage(): Promise<PickedImage | null> {
    this.assertAccess();
    return this.images.shift() ?? null;
  }

  async pickImages(): Promise<PickedImage[]> {
    this.assertAccess();
    return this.images.splice(0);
  }

  async cropImage(): Promise<PickedImage | null> {
    return this.images.shift() ?? null;
  }

  async openPermissionSettings(): Promise<void> {
    this.isAccessGranted = true;
  }

  private assertAccess(): void {
    if (!this.isAccessGranted) {
      throw new PhotoAccessDeniedError();
    }
  }
}
