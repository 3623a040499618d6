import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import { resolve, sep } from 'node:path';
import { apiUrl } from '../app.json';

const OUTPUT_DIRECTORY = 'build/bundles';

const HERMES_COMPILERS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
};

function assertNoDevSource(sourceMapPath: string): void {
  const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8')) as { sources: string[] };
  const devSources = sources.filter(source => resolve(source).startsWith(resolve('dev') + sep));
  if (devSources.length > 0) {
    throw new Error(`${sourceMapPath} lists files under dev/: ${devSources.join(', ')}`);
  }
}

function buildBundle(platform: 'android' | 'ios'): void {
  const compiler = HERMES_COMPILERS[process.platform];
  if (compiler === undefined) {
    throw new Error(`platform (${process.platform}) must be darwin or linux`);
  }
  const bundlePath = `${OUTPUT_DIRECTORY}/${platform}.js`;
  const bytecodePath = `${OUTPUT_DIRECTORY}/${platform}.hbc`;
  const options = [
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
  ];
  execFileSync('react-native', ['bundle', ...options], { stdio: 'inherit' });
  assertNoDevSource(`${bundlePath}.map`);
  execFileSync(
    `node_modules/hermes-compiler/hermesc/${compiler}`,
    ['-O', '-w', '-emit-binary', '-output-source-map', '-out', bytecodePath, bundlePath],
    { stdio: 'inherit' },
  );
  console.log(`${bytecodePath}: ${(statSync(bytecodePath).size / 1e6).toFixed(2)} MB`);
}

if (!apiUrl.startsWith('https://')) {
  throw new Error(`apiUrl (${apiUrl}) in app.json must start with https://`);
}
mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
buildBundle('android');
buildBundle('ios');
