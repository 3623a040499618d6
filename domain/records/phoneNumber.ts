import { createTextSchema } from '../core/fields';
import { describeRule } from '../core/validation';

const MAX_PHONE_NUMBER_LENGTH = 40;

// Contacts apps copy a number with direction marks and typographic hyphens.
const INVISIBLE_CHARACTERS = /[\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g;
const TYPOGRAPHIC_HYPHENS = /[\u2010-\u2015]/g;
// The 0 of "+61 (0)2" must not be dialled.
const OPTIONAL_TRUNK_PREFIX = /^(\+\d+) ?\(0\) ?/;

function normalisePhoneNumber(text: string): string {
  return text
    .normalize('NFKC')
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(TYPOGRAPHIC_HYPHENS, '-')
    .replace(/\s+/g, ' ')
    .trim()
    .replace(OPTIONAL_TRUNK_PREFIX, '$1 ');
}

/** Empty, or one number with the spacing that the person typed. */
export const phoneNumberSchema = createTextSchema(MAX_PHONE_NUMBER_LENGTH)
  .overwrite(normalisePhoneNumber)
  .refine(
    text => text === '' || /^\+?\d{3,15}$/.test(text.replace(/[ ().-]/g, '')),
    describeRule({ code: 'phone_number_invalid', description: 'must have 3 to 15 digits' }),
  );
