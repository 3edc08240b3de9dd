import { expect, test } from 'vitest';
import { isBlank } from './blank-text.js';

test('every space, control and ignorable character of Unicode is blank', () => {
  const everything = Array.from({ length: 0x110000 }, (_, point) => point).filter((point) =>
    /[\p{White_Space}\p{Cc}\p{Default_Ignorable_Code_Point}]/u.test(String.fromCodePoint(point)),
  );
  expect(everything.filter((point) => !isBlank(String.fromCodePoint(point)))).toEqual([]);
});

test.each(['', '\u2800', '\u200b \u3164\u0301'])('%j is blank', (text) => expect(isBlank(text)).toBe(true));

test.each(['A', '\u200fمُنى', '李', '👩‍👧', '\u200b.'])('%j is not', (text) =>
  expect(isBlank(text)).toBe(false),
);
