import { eventMutations } from './eventMutations';
import { seriesMutations } from './seriesMutations';

export const calendarMutations = { ...eventMutations, ...seriesMutations };
