import { buyMutations } from './buyMutations';
import { checkMutations } from './checkMutations';
import { packingMutations } from './packingMutations';
import { resetMutations } from './resetMutations';
import { setupMutations } from './setupMutations';
import { stayMutations } from './stayMutations';
import { tripMutations } from './tripMutations';

export const travelMutations = {
  ...buyMutations,
  ...checkMutations,
  ...packingMutations,
  ...resetMutations,
  ...setupMutations,
  ...stayMutations,
  ...tripMutations,
};
