import { html } from '@/lib/pdf/html';

it('escapes the characters that have a meaning in markup', () => {
  expect(html`${`<>&"'`}`.markup).toBe('&#60;&#62;&#38;&#34;&#39;');
});

it('does not escape a nested template again', () => {
  expect(html`${html`<b>${'&'}</b>`}`.markup).toBe('<b>&#38;</b>');
});

it('escapes each item of an array', () => {
  expect(html`${['<', '>']}`.markup).toBe('&#60;&#62;');
});

it.each([null, undefined, false] as const)('inserts nothing for %s', (value) => {
  expect(html`${value}`.markup).toBe('');
});

it('inserts zero', () => {
  expect(html`${0}`.markup).toBe('0');
});
