import type { FileStorage } from '../../src/services/fileStorage';

export function listNamesInDirectory(paths: string[], directory: string): string[] {
  const prefix = `${directory}/`;
  return paths.filter(path => path.startsWith(prefix)).map(path => path.slice(prefix.length));
}

/** Files in memory. */
export class FakeFileStorage implements FileStorage {
  readonly contentsByPath = new Map<string, Uint8Array>();
  isFull = false;

  async listFileNames(directory: string): Promise<string[]> {
    return listNamesInDirectory([...this.contentsByPath.keys()], directory);
  }

  async readFile(path: string): Promise<Uint8Array> {
    const content = this.contentsByPath.get(path);
    if (content === undefined) {
      throw new Error(`no file exists at ${path}`);
    }
    return content;
  }

  async writeFile(path: string, content: Uint8Array): Promise<void> {
    if (this.isFull) {
      throw new Error('no space left on device');
    }
    this.contentsByPath.set(path, content);
  }

  async deleteFile(path: string): Promise<void> {
    this.contentsByPath.delete(path);
  }

  async getFileUri(path: string): Promise<string> {
    return `file:///${path}`;
  }
}
