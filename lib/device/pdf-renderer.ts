import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';

import type { PdfRenderer } from '@/lib/services';

const A4_SIZE_PT = { width: 595, height: 842 };

export const pdfRenderer: PdfRenderer = {
  async renderPdf(html, fileName) {
    const { uri } = await printToFileAsync({ html, ...A4_SIZE_PT, textZoom: 100 });
    const destination = new File(Paths.cache, fileName);
    await new File(uri).move(destination, { overwrite: true });
    return { uri: destination.uri, name: fileName, mimeType: 'application/pdf' };
  },
};
