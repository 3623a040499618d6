import { Zip, ZipPassThrough } from 'fflate';

export interface ArchiveFile {
  path: string;
  content: Uint8Array;
}

/** Stores the files uncompressed, because deflating them here would block other requests. */
export async function* streamZipArchive(
  files: AsyncIterable<ArchiveFile>,
): AsyncIterable<Uint8Array> {
  const chunks: Uint8Array[] = [];
  const archive = new Zip((error, chunk) => {
    if (error) {
      throw error;
    }
    chunks.push(chunk);
  });
  for await (const { path, content } of files) {
    const entry = new ZipPassThrough(path);
    archive.add(entry);
    entry.push(content, true);
    yield* chunks.splice(0);
  }
  archive.end();
  yield* chunks;
}
