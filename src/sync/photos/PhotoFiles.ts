import { RequestError } from '../../../domain/core/errors';
import { parsePhoto, type Photo } from '../../../domain/records/photos/photo';
import type { FileStorage } from '../../services/fileStorage';

// Image on iOS and the share sheet both need a file name extension.
const EXTENSIONS = { 'image/jpeg': 'jpg', 'image/png': 'png' };

function getPhotoId(fileName: string): string {
  return fileName.slice(0, fileName.lastIndexOf('.'));
}

/** One person's photo files, each named by its id. */
export class PhotoFiles {
  private readonly storage: FileStorage;
  private readonly directory: string;
  private readonly filesById = new Map<string, { path: string; uri: string }>();

  constructor(storage: FileStorage, personId: string) {
    this.storage = storage;
    this.directory = `photos/${personId}`;
  }

  async loadIndex(): Promise<void> {
    for (const fileName of await this.storage.listFileNames(this.directory)) {
      await this.addToIndex(fileName);
    }
  }

  getUrisById(): Map<string, string> {
    return new Map([...this.filesById].map(([id, { uri }]) => [id, uri]));
  }

  async readPhoto(id: string): Promise<Photo> {
    const file = this.filesById.get(id);
    if (file === undefined) {
      throw new RequestError(400, 'photo_damaged', `photo ${id} has no file`);
    }
    return parsePhoto(await this.storage.readFile(file.path));
  }

  async writePhoto(id: string, { contentType, content }: Photo): Promise<void> {
    const fileName = `${id}.${EXTENSIONS[contentType]}`;
    try {
      await this.storage.writeFile(`${this.directory}/${fileName}`, content);
    } catch (error) {
      throw new RequestError(
        507,
        'phone_storage_full',
        `writing ${fileName} failed: ${String(error)}`,
      );
    }
    await this.addToIndex(fileName);
  }

  async deleteAllExcept(retainedIds: readonly string[]): Promise<void> {
    const retainedIdSet = new Set(retainedIds);
    for (const [id, { path }] of [...this.filesById]) {
      if (!retainedIdSet.has(id)) {
        await this.storage.deleteFile(path);
        this.filesById.delete(id);
      }
    }
  }

  private async addToIndex(fileName: string): Promise<void> {
    const path = `${this.directory}/${fileName}`;
    this.filesById.set(getPhotoId(fileName), { path, uri: await this.storage.getFileUri(path) });
  }
}
