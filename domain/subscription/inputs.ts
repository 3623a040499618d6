import { z } from 'zod';
import { createTextSchema } from '../core/fields';

const MAX_RECEIPT_LENGTH = 10_000;

export const receiptInputSchema = z.object({
  receipt: createTextSchema(MAX_RECEIPT_LENGTH).min(1),
});
