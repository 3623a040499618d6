import { z } from 'zod';
import { describeRule } from '../../../domain/core/validation';

/** A form field: typed digits in, an integer from 1 to `maximum` out. */
export function createWholeNumberTextSchema(maximum: number): z.ZodType<number, string> {
  return z
    .string()
    .trim()
    .refine(
      text => /^\d+$/.test(text) && Number(text) >= 1 && Number(text) <= maximum,
      describeRule({
        code: 'whole_number_out_of_range',
        description: `must be an integer from 1 to ${maximum}`,
        maximum,
      }),
    )
    .transform(Number);
}
