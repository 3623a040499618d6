import { CachesDirectoryPath, copyFile, downloadFile, mkdir } from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';
import { createNetworkError } from '../api/apiErrors';
import type { Sharing } from '../services/sharing';
import { deletePathIfPresent } from './deviceFileStorage';

// On Android, the library's file provider exposes the cache directory but not the documents directory.
const SHARED_DIRECTORY = `${CachesDirectoryPath}/shared`;

function deleteSharedFiles(): Promise<void> {
  return deletePathIfPresent(SHARED_DIRECTORY);
}

async function resetSharedDirectory(): Promise<void> {
  await deleteSharedFiles();
  await mkdir(SHARED_DIRECTORY);
}

async function copyToSharedDirectory(uri: string, index: number): Promise<string> {
  const path = `${SHARED_DIRECTORY}/photo-${index + 1}${uri.slice(uri.lastIndexOf('.'))}`;
  await copyFile(uri, path);
  return `file://${path}`;
}

export const deviceSharing: Sharing = {
  async shareDownload({ title, fileName, url, headers }) {
    await resetSharedDirectory();
    const toFile = `${SHARED_DIRECTORY}/${fileName}`;
    const result = await downloadFile({ fromUrl: url, toFile, headers }).promise.catch(() => null);
    if (result?.statusCode !== 200) {
      throw createNetworkError(`downloading ${fileName} ended with status ${result?.statusCode}`);
    }
    await Share.open({ title, url: `file://${toFile}`, failOnCancel: false });
  },
  async shareContent({ title, message, imageUris = [] }) {
    await resetSharedDirectory();
    const urls = await Promise.all(imageUris.map(copyToSharedDirectory));
    const images = urls.length > 0 ? { urls, type: 'image/*' } : {};
    await Share.open({ title, subject: title, message, failOnCancel: false, ...images });
  },
  deleteSharedFiles,
};
