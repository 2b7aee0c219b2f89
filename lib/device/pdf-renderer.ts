import { Directory, File } from 'expo-file-system';
import { printToFileAsync, type FilePrintOptions } from 'expo-print';
import { Platform } from 'react-native';

import { A4_SIZE_PT, PAGE_MARGINS_PT, PAGE_RULE } from '@/lib/pdf/page';
import type { PdfRenderer } from '@/lib/services';

export const pdfRenderer: PdfRenderer = {
  async renderPdf(html, fileName) {
    const { uri } = await printToFileAsync({ ...A4_SIZE_PT, ...getPlatformOptions(html) });

    // expo-print names the file with a UUID. With that as the directory's name, an export never
    // overwrites a PDF of the same name that is being e-mailed.
    const directory = new Directory(uri.replace(/\.pdf$/, ''));
    directory.create();
    const destination = new File(directory, fileName);
    await new File(uri).move(destination);
    return { uri: destination.uri, name: fileName, mimeType: 'application/pdf' };
  },
};

/** Only iOS reads `margins`. Its recent versions also read the CSS rule, which would add to them. */
function getPlatformOptions(html: string): FilePrintOptions {
  if (Platform.OS === 'ios') return { html: html.replace(PAGE_RULE, ''), margins: PAGE_MARGINS_PT };
  // Without `textZoom`, the device's font size changes the layout.
  return { html, textZoom: 100 };
}
