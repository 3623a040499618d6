import { phoneNumberSchema } from '../phoneNumber';

it.each([
  [' 0491 570 156 ', '0491 570 156'],
  ['(02) 5550-1234', '(02) 5550-1234'],
  ['13 11 26', '13 11 26'],
  ['\u202a+61\u00a0491\u2011570\u2011156\u202c', '+61 491-570-156'],
  ['+61 (0)2 5550 1234', '+61 2 5550 1234'],
  ['０４９１５７０１５６', '0491570156'],
])('normalises %j to %j', (text, expectedNumber) => {
  expect(phoneNumberSchema.parse(text)).toBe(expectedNumber);
});

it.each(['Mum', '12', '0491 570 156 / 0491 570 157', '04+91'])('rejects %j', text => {
  expect(phoneNumberSchema.safeParse(text).success).toBe(false);
});
