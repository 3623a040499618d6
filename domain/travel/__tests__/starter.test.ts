import { SETUP_TYPES } from '../rows';
import { listStarterCheckItems } from '../starter/checkItems';
import { STARTER_PACKING_ITEMS } from '../starter/packingItems';

describe.each(SETUP_TYPES)('the starter content for %s', setupType => {
  it('fills the pre-departure check and all seven stages', () => {
    expect(new Set(listStarterCheckItems(setupType).map(item => item.checklist)).size).toBe(8);
  });

  it('has packing items of its own', () => {
    expect(STARTER_PACKING_ITEMS.map(item => item.setupTypes)).toContainEqual([setupType]);
  });
});
