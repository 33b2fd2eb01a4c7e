import { strToU8 } from 'fflate';
import { createSafeFileName } from '../../../models/fileNames';
import type { AssetService } from '../../assets/AssetService';
import { removeExtension } from '../../import/paths';
import { sanitizeLinkName } from '../../markdown/linkBindings';
import { FileNameRegistry } from '../FileNameRegistry';

const ATTACHMENT_DIRECTORY = 'Attachments';

export interface Attachment {
  path: string;
  readBytes(): Promise<Uint8Array>;
}

/**
 * Assigns the paths of a Markdown export. File names are distinct across
 * directories, so `[[Name]]` has one meaning. No file is more than one directory deep.
 */
export class Vault {
  readonly missingAssetKeys = new Set<string>();

  private readonly assetService: AssetService;
  private readonly storedAssetKeys: Set<string>;
  private readonly names = new FileNameRegistry();
  private readonly objectPaths = new Map<string, string>();
  private readonly imagePaths = new Map<string, string>();
  private readonly pendingAttachments: Attachment[] = [];

  constructor(assetService: AssetService, storedAssetKeys: readonly string[]) {
    this.assetService = assetService;
    this.storedAssetKeys = new Set(storedAssetKeys);
  }

  /** A null `directoryTitle` puts the file in the root directory. */
  addObject(
    objectId: string,
    title: string,
    directoryTitle: string | null,
  ): void {
    const directory =
      directoryTitle === null
        ? ''
        : `${removeExtension(createSafeFileName(directoryTitle, 'md'))}/`;
    this.objectPaths.set(objectId, directory + this.reserveName(title, 'md'));
  }

  async addImage(assetKey: string, title: string): Promise<void> {
    if (!this.storedAssetKeys.has(assetKey)) {
      this.missingAssetKeys.add(assetKey);
    } else if (!this.imagePaths.has(assetKey)) {
      const format = await this.assetService.readImageFormat(assetKey);
      this.imagePaths.set(
        assetKey,
        this.addAttachment(title, format, () =>
          this.assetService.readAsset(assetKey),
        ),
      );
    }
  }

  /** Returns the path of the file. */
  addSvg(title: string, svg: string): string {
    return this.addAttachment(title, 'svg', async () => strToU8(svg));
  }

  findObjectPath(objectId: string): string | undefined {
    return this.objectPaths.get(objectId);
  }

  findImagePath(assetKey: string): string | undefined {
    return this.imagePaths.get(assetKey);
  }

  /** Returns the attachments added since the last call. */
  takeAttachments(): Attachment[] {
    return this.pendingAttachments.splice(0);
  }

  private addAttachment(
    title: string,
    extension: string,
    readBytes: Attachment['readBytes'],
  ): string {
    const path = `${ATTACHMENT_DIRECTORY}/${this.reserveName(
      title,
      extension,
    )}`;
    this.pendingAttachments.push({ path, readBytes });
    return path;
  }

  private reserveName(title: string, extension: string): string {
    // Obsidian reads "^" in a link as a block reference.
    return this.names.reserveName(
      sanitizeLinkName(title.replaceAll('^', ' ')),
      extension,
    );
  }
}
