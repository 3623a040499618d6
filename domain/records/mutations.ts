import { attachmentMutations } from './attachments';
import { doseMutations } from './doseMutations';
import { recordMutations } from './recordMutations';

export const allRecordMutations = { ...recordMutations, ...attachmentMutations, ...doseMutations };
