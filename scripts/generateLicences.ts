import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { groupBy } from '../domain/core/lists';
import holidays from '../domain/holidays/australia.json';

// Lists the works in the release bundle for the About screen. Run `npm run bundle` first.

interface Work {
  name: string;
  type: string;
  text: string;
}

const BUNDLED_ASSETS: Work[] = [
  {
    name: 'Pretendard typeface',
    type: 'OFL-1.1',
    text: readFileSync('src/assets/fonts/LICENSE.txt', 'utf8'),
  },
  {
    name: 'Public holiday dates',
    type: 'CC BY-SA 4.0',
    text: holidays.attribution,
  },
];

function readPackage(directory: string): Work {
  const { name, license } = JSON.parse(readFileSync(`${directory}/package.json`, 'utf8')) as {
    name: string;
    license: string;
  };
  const fileName = readdirSync(directory).find(candidate => /^licen[cs]e/i.test(candidate));
  const text = fileName
    ? readFileSync(`${directory}/${fileName}`, 'utf8')
    : `Published under the ${license} licence.`;
  return { name, type: license, text };
}

/** Joins hard-wrapped lines, so that the phone wraps each paragraph. */
function unwrapLines(text: string): string {
  return text
    .trim()
    .split(/\n\s*\n/)
    .map(paragraph => paragraph.replace(/\s+/g, ' ').trim())
    .join('\n\n');
}

const { sources } = JSON.parse(readFileSync('build/bundles/android.js.map', 'utf8')) as {
  sources: string[];
};
const directories = new Set(
  sources.flatMap(source => source.match(/^.*node_modules\/(?:@[^/]+\/)?[^/]+/) ?? []),
);
const worksByName = new Map(
  [...BUNDLED_ASSETS, ...[...directories].sort().map(readPackage)].map(work => [work.name, work]),
);
const licences = [...groupBy(worksByName.values(), work => unwrapLines(work.text))].map(
  ([text, works]) => ({
    names: works.map(work => work.name),
    type: works[0]?.type,
    text,
  }),
);
writeFileSync('src/features/settings/licences.json', JSON.stringify(licences, null, 2));
