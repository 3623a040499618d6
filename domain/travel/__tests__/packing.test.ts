import { listCategorySetupTypes, listPackingCategories } from '../packing';

it('lists starter categories, then custom ones, then Other', () => {
  const items = [{ category: 'Fishing' }, { category: 'Clothes' }, { category: 'Kitchen' }];
  expect(listPackingCategories(items)).toEqual(['Kitchen', 'Clothes', 'Fishing', 'Other']);
});

it.each([
  ['Caravan gear', ['caravan']],
  ['Kitchen', []],
  ['Other', []],
  ['Fishing', []],
])('gives a new item under %s the setupTypes %j', (category, expectedSetupTypes) => {
  expect(listCategorySetupTypes(category)).toEqual(expectedSetupTypes);
});
