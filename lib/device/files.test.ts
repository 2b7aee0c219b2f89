import { shareAsync } from 'expo-sharing';

import { fakeFileSystem } from '@/dev/testing/fake-file-system';
import { files } from '@/lib/device/files';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock(
  'expo-file-system',
  () => jest.requireActual('@/dev/testing/fake-file-system').fakeFileSystem,
);
jest.mock('expo-asset', () => ({
  Asset: {
    fromModule: () => ({ downloadAsync: async () => ({ localUri: 'file:///cache/a.ttf' }) }),
  },
}));

const { fileContents } = fakeFileSystem;
const PDF = { uri: 'file:///cache/a.pdf', name: 'a.pdf', mimeType: 'application/pdf' };

async function* generateChunks(...chunks: string[]) {
  yield* chunks;
}

beforeEach(() => fileContents.clear());

it('replaces an earlier text file with all chunks', async () => {
  await files.writeTextFile('a.csv', 'text/csv', generateChunks('old'));

  const { uri } = await files.writeTextFile('a.csv', 'text/csv', generateChunks('1', '2'));

  expect(fileContents.get(uri)).toBe('12');
});

it('removes written, picked and printed files, and keeps the assets', async () => {
  await files.writeTextFile('a.csv', 'text/csv', generateChunks('1'));
  fileContents.set('file:///cache/DocumentPicker/roster.xlsx', 'PK');
  fileContents.set('file:///cache/Print/1/a.pdf', '%PDF-');
  fileContents.set('file:///cache/a.ttf', 'font');

  await files.removeCachedFiles();

  expect([...fileContents.keys()]).toEqual(['file:///cache/a.ttf']);
});

it('accepts a cache without files to remove', async () => {
  await expect(files.removeCachedFiles()).resolves.toBeUndefined();
});

it('shares a file with its type and an anchor for the iPad', async () => {
  await files.shareFile(PDF);

  expect(shareAsync).toHaveBeenCalledWith(
    PDF.uri,
    expect.objectContaining({ mimeType: 'application/pdf', anchor: expect.any(Object) }),
  );
});

it('appends a file to a form with its URI, name and type', async () => {
  fileContents.set(PDF.uri, '%PDF-');
  const form = new FormData();
  const append = jest.spyOn(form, 'append').mockImplementation();

  await files.appendToForm(form, 'file', PDF);

  expect(append).toHaveBeenCalledWith('file', {
    uri: PDF.uri,
    name: 'a.pdf',
    type: 'application/pdf',
  });
});

it('refuses to append a missing file', async () => {
  await expect(files.appendToForm(new FormData(), 'file', PDF)).rejects.toThrow('does not exist');
});

it('reads a bundled asset from its local copy', async () => {
  fileContents.set('file:///cache/a.ttf', 'font');

  expect(await files.readAssetBase64(1)).toBe(btoa('font'));
});
