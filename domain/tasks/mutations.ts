import { occurrenceMutations } from './occurrenceMutations';
import { taskMutations } from './taskMutations';

export const allTaskMutations = { ...taskMutations, ...occurrenceMutations };
