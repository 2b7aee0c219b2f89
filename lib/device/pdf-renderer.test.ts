import { printToFileAsync } from 'expo-print';
import { randomUUID } from 'node:crypto';
import { Platform } from 'react-native';

import { fakeFileSystem } from '@/dev/testing/fake-file-system';
import { pdfRenderer } from '@/lib/device/pdf-renderer';
import { PAGE_MARGINS_PT, PAGE_RULE } from '@/lib/pdf/page';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock(
  'expo-file-system',
  () => jest.requireActual('@/dev/testing/fake-file-system').fakeFileSystem,
);

const { fileContents } = fakeFileSystem;
const DOCUMENT = `<style>${PAGE_RULE}</style>`;
const A4_SIZE = { width: 595, height: 842 };

beforeEach(() => {
  fileContents.clear();
  jest.mocked(printToFileAsync).mockImplementation(async ({ html = '' } = {}) => {
    const uri = `file:///cache/Print/${randomUUID()}.pdf`;
    fileContents.set(uri, html);
    return { uri, numberOfPages: 1 };
  });
});

it('sets the margins only through the option on iOS', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');

  await pdfRenderer.renderPdf(DOCUMENT, 'a.pdf');

  expect(printToFileAsync).toHaveBeenLastCalledWith({
    ...A4_SIZE,
    html: '<style></style>',
    margins: PAGE_MARGINS_PT,
  });
});

it('sets the margins only through CSS on Android', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  await pdfRenderer.renderPdf(DOCUMENT, 'a.pdf');

  expect(printToFileAsync).toHaveBeenLastCalledWith({ ...A4_SIZE, html: DOCUMENT, textZoom: 100 });
});

it('gives the file the requested name', async () => {
  const { uri } = await pdfRenderer.renderPdf('first', 'Nora.pdf');

  expect(uri).toMatch(/\/Nora\.pdf$/);
});

it('keeps an earlier PDF of the same name', async () => {
  const { uri } = await pdfRenderer.renderPdf('first', 'Nora.pdf');

  await pdfRenderer.renderPdf('second', 'Nora.pdf');

  expect(fileContents.get(uri)).toBe('first');
});
