import { amountTextSchema, optionalAmountTextSchema, parseAmountCents } from '../amount';

it.each([
  ['2,480.75', 248075],
  ['$19.99', 1999],
  ['7.5', 750],
  ['100,000', 10000000],
  ['0', 0],
  ['.5', 50],
  ['12.', 1200],
  [' $ 4.35 ', 435],
  ['A$20', 2000],
  ['1.15', 115],
])('parses %j as %i cents', (text, expectedCents) => {
  expect(parseAmountCents(text)).toBe(expectedCents);
});

describe.each([
  ['100000.01', 'amount_too_large'],
  ['99999999999999999999999', 'amount_too_large'],
  ['-4', 'amount_negative'],
  ['-$4', 'amount_negative'],
  ['18,40', 'amount_misplaced_comma'],
  ['0,500', 'amount_misplaced_comma'],
  ['1.234,56', 'amount_misplaced_comma'],
  ['3.456', 'amount_too_precise'],
  ['1e3', 'amount_not_numeric'],
  ['1.2.3', 'amount_not_numeric'],
  ['.', 'amount_not_numeric'],
  ['', 'amount_required'],
  ['$', 'amount_required'],
])('the invalid amount %j', (text, expectedCode) => {
  it('parses as null', () => {
    expect(parseAmountCents(text)).toBeNull();
  });

  it(`fails the form schema with ${expectedCode}`, () => {
    expect(amountTextSchema.safeParse(text).error.issues).toMatchObject([
      { params: { code: expectedCode } },
    ]);
  });
});

it('parses an empty optional amount as zero', () => {
  expect(optionalAmountTextSchema.parse(' ')).toBe(0);
});
