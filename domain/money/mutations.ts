import { budgetLineMutations } from './budgetLineMutations';
import { budgetMutations } from './budgetMutations';
import { contributionMutations } from './contributionMutations';
import { goalMutations } from './goalMutations';
import { repaymentMutations } from './repaymentMutations';
import { transactionMutations } from './transactionMutations';

export const moneyMutations = {
  ...budgetMutations,
  ...budgetLineMutations,
  ...transactionMutations,
  ...repaymentMutations,
  ...goalMutations,
  ...contributionMutations,
};
