import { parseInteger } from '@/lib/text/parse-integer';

const RANGE = { min: 1, max: 99_999 };

test.each(['33', '٣٣', '۳۳', ' 33 ', '\u200f٣3', '033', '+33', '３３'])('%j is 33', (text) => {
  expect(parseInteger(text, RANGE)).toBe(33);
});

test.each(['1,000', '1 000', '١٬٠٠٠'])('%j, with a thousands separator, is 1000', (text) => {
  expect(parseInteger(text, RANGE)).toBe(1000);
});

test.each(['', ' ', '3.5', '3,5', '٣٫٥', '3 3', '1e3', '0x10', '33a'])('%j is not an integer', (text) => {
  expect(parseInteger(text, RANGE)).toBeNull();
});

test.each(['0', '100000', '-33'])('%j is out of range', (text) => {
  expect(parseInteger(text, RANGE)).toBeNull();
});

test.each([-30, 30])('the range includes its limit %d', (limit) => {
  expect(parseInteger(String(limit), { min: -30, max: 30 })).toBe(limit);
});
