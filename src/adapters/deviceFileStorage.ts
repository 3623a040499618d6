import * as fileSystem from '@dr.pogodin/react-native-fs';
import { fromByteArray, toByteArray } from 'base64-js';
import type { FileStorage } from '../services/fileStorage';

function toAbsolutePath(path: string): string {
  return `${fileSystem.DocumentDirectoryPath}/${path}`;
}

export async function readFileBytes(absolutePath: string): Promise<Uint8Array> {
  return toByteArray(await fileSystem.readFile(absolutePath, 'base64'));
}

/** Deletes a file, or a directory with its content. */
export async function deletePathIfPresent(absolutePath: string): Promise<void> {
  if (await fileSystem.exists(absolutePath)) {
    await fileSystem.unlink(absolutePath);
  }
}

export const deviceFileStorage: FileStorage = {
  async listFileNames(directory) {
    const absolutePath = toAbsolutePath(directory);
    return (await fileSystem.exists(absolutePath)) ? fileSystem.readdir(absolutePath) : [];
  },
  readFile: path => readFileBytes(toAbsolutePath(path)),
  async writeFile(path, content) {
    const absolutePath = toAbsolutePath(path);
    const directory = absolutePath.slice(0, absolutePath.lastIndexOf('/'));
    const temporaryPath = `${absolutePath}.partial`;
    await fileSystem.mkdir(directory, { NSURLIsExcludedFromBackupKey: true });
    await fileSystem.writeFile(temporaryPath, fromByteArray(content), 'base64');
    // iOS rejects a move onto an existing file.
    await deletePathIfPresent(absolutePath);
    await fileSystem.moveFile(temporaryPath, absolutePath);
  },
  deleteFile: path => deletePathIfPresent(toAbsolutePath(path)),
  getFileUri: path => Promise.resolve(`file://${toAbsolutePath(path)}`),
};
