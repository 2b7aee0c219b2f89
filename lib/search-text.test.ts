import { normalizeSearchText } from '@/lib/search-text';

it.each([
  ['Inés  NÚÑEZ ', 'ines nunez'],
  ['Søren Weiß', 'soren weiss'],
  ['Łukasz O’Brien', "lukasz o'brien"],
  ['İlkay Yıldız', 'ilkay yildiz'],
])('normalizes %s to %s', (text, expected) => {
  expect(normalizeSearchText(text)).toBe(expected);
});
