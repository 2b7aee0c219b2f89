import { formatPdfFileName } from '@/lib/pdf/file-name';

const STARTED_AT = '2027-01-11T09:20:00';

it.each([
  ['Nora Vidal', 'Nora Vidal 2027-01-11.pdf'],
  ['Zoë O’Brien-Núñez', 'Zoë O’Brien-Núñez 2027-01-11.pdf'],
  ['李 娜', '李 娜 2027-01-11.pdf'],
  ['../a/b: 50% #1?', 'a b 50 1 2027-01-11.pdf'],
  ['???', 'Athlete 2027-01-11.pdf'],
])('names the PDF of "%s" "%s"', (athleteName, expected) => {
  expect(formatPdfFileName(athleteName, STARTED_AT)).toBe(expected);
});

it('stays within 255 bytes', () => {
  const fileName = formatPdfFileName('𠮷'.repeat(120), STARTED_AT);

  expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255);
});
