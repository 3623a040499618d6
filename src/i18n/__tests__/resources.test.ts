import { mutations } from '../../../domain/mutations';
import { ENGLISH_RESOURCES } from '../resources';

function listSectionKeys(sectionName) {
  return Object.values(ENGLISH_RESOURCES).flatMap(resource =>
    Object.keys(resource[sectionName] ?? {}),
  );
}

it('has one label for each mutation, for the "Not saved" list', () => {
  expect(listSectionKeys('edits').sort()).toEqual(Object.keys(mutations).sort());
});

it('defines each error code in one namespace', () => {
  const codes = listSectionKeys('errors');
  expect(codes.filter((code, index) => codes.indexOf(code) !== index)).toEqual([]);
});
