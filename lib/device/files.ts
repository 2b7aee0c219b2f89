import { Asset } from 'expo-asset';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Dimensions } from 'react-native';

import type { Files } from '@/lib/services';

const EXPORT_DIRECTORY_NAME = 'Export';

// expo-document-picker and expo-print choose the other two. The cache also holds the app's fonts.
const CACHE_DIRECTORY_NAMES = [EXPORT_DIRECTORY_NAME, 'DocumentPicker', 'Print'];

export const files: Files = {
  async pickFile(mimeTypes) {
    const { assets } = await getDocumentAsync({ type: mimeTypes, copyToCacheDirectory: true });
    const asset = assets?.[0];
    if (!asset) return null;
    const file = new File(asset.uri);
    return { name: asset.name, byteCount: file.size, readBytes: () => file.bytes() };
  },

  async writeTextFile(name, mimeType, chunks) {
    const directory = new Directory(Paths.cache, EXPORT_DIRECTORY_NAME);
    directory.create({ idempotent: true });
    const file = new File(directory, name);
    file.create({ overwrite: true });
    for await (const chunk of chunks) file.write(chunk, { append: true });
    return { uri: file.uri, name, mimeType };
  },

  shareFile({ uri, name, mimeType }) {
    // An iPad shows the sheet as a popover, which needs an anchor.
    const { width, height } = Dimensions.get('window');
    return shareAsync(uri, {
      mimeType,
      dialogTitle: name,
      anchor: { x: width / 2, y: height / 2 },
    });
  },

  async appendToForm(form, fieldName, { uri, name, mimeType }) {
    // The native layer reports a missing file as a network error, which would be retried forever.
    if (!new File(uri).exists) throw new Error(`File does not exist: uri=${uri}`);
    // React Native's FormData takes this object in place of a Blob.
    form.append(fieldName, { uri, name, type: mimeType } as unknown as Blob);
  },

  async readAssetBase64(assetModule) {
    const asset = await Asset.fromModule(assetModule).downloadAsync();
    if (asset.localUri === null) throw new Error(`Asset has no localUri: name=${asset.name}`);
    return new File(asset.localUri).base64();
  },

  async removeCachedFiles() {
    for (const name of CACHE_DIRECTORY_NAMES) {
      const directory = new Directory(Paths.cache, name);
      if (directory.exists) directory.delete();
    }
  },
};
