import * as database from 'idb-keyval';
import type { FileStorage } from '../../src/services/fileStorage';
import { listNamesInDirectory } from '../fakes/FakeFileStorage';

export function createBrowserFileStorage(databaseName: string): FileStorage {
  const store = database.createStore(databaseName, 'files');

  async function readBlob(path: string): Promise<Blob> {
    const blob = await database.get<Blob>(path, store);
    if (blob === undefined) {
      throw new Error(`no file exists at ${path}`);
    }
    return blob;
  }

  return {
    listFileNames: async directory =>
      listNamesInDirectory(await database.keys<string>(store), directory),
    readFile: async path => new Uint8Array(await (await readBlob(path)).arrayBuffer()),
    writeFile: (path, content) => database.set(path, new Blob([new Uint8Array(content)]), store),
    deleteFile: path => database.del(path, store),
    getFileUri: async path => URL.createObjectURL(await readBlob(path)),
  };
}
