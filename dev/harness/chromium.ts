import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export function findChromium(): string {
  const directories = process.env.PATH?.split(delimiter) ?? [];
  const candidates = process.env.CHROMIUM_PATH
    ? [process.env.CHROMIUM_PATH]
    : EXECUTABLE_NAMES.flatMap(name => directories.map(directory => join(directory, name)));
  const executablePath = candidates.find(existsSync);
  if (executablePath === undefined) {
    throw new Error(
      'Cannot find Chromium. Put it on PATH, or set CHROMIUM_PATH to its executable.',
    );
  }
  return executablePath;
}
