import { Asset } from 'expo-asset';
import { getDocumentAsync } from 'expo-document-picker';

import type { Files, LocalFile } from '@/lib/services';

const objectUrls: string[] = [];

export function createObjectFile(blob: Blob, name: string): LocalFile {
  const uri = URL.createObjectURL(blob);
  objectUrls.push(uri);
  return { uri, name, mimeType: blob.type };
}

async function fetchBlob(url: string): Promise<Blob> {
  return (await fetch(url)).blob();
}

function readBase64(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result).replace(/^.*,/, ''));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

/** Files are object URLs, and sharing one downloads it. */
export const browserFiles: Files = {
  async pickFile(mimeTypes) {
    const { assets } = await getDocumentAsync({ type: mimeTypes, base64: false });
    const file = assets?.[0]?.file;
    if (!file) return null;
    return {
      name: file.name,
      byteCount: file.size,
      readBytes: async () => new Uint8Array(await file.arrayBuffer()),
    };
  },

  async writeTextFile(name, mimeType, chunks) {
    const parts: Blob[] = [];
    for await (const chunk of chunks) parts.push(new Blob([chunk]));
    return createObjectFile(new Blob(parts, { type: mimeType }), name);
  },

  async shareFile({ uri, name }) {
    Object.assign(document.createElement('a'), { href: uri, download: name }).click();
  },

  async appendToForm(form, fieldName, { uri, name }) {
    form.append(fieldName, await fetchBlob(uri), name);
  },

  async readAssetBase64(assetModule) {
    return readBase64(await fetchBlob(Asset.fromModule(assetModule).uri));
  },

  async removeCachedFiles() {
    objectUrls.splice(0).forEach((url) => URL.revokeObjectURL(url));
  },
};
