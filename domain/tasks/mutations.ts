import { occurrenceMutations } from './occurrenceMutations';
import { pauseMutations } from './pauseMutations';
import { taskMutations } from './taskMutations';

export const allTaskMutations = { ...taskMutations, ...pauseMutations, ...occurrenceMutations };
