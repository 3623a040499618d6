import { transactionMutations } from './transactionMutations';

export const moneyMutations = { ...transactionMutations };
