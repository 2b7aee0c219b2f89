import { FONT_ASSETS } from '@/constants/fonts';
import { fontFamily } from '@/constants/theme';
import type { Database } from '@/lib/database/database';
import { getReportDetail } from '@/lib/database/report-detail';
import { renderDocument, type DocumentOptions } from '@/lib/pdf/document';
import { formatPdfFileName } from '@/lib/pdf/file-name';
import type { Files, LocalFile, Services } from '@/lib/services';

const EMBEDDED_FAMILIES = [
  fontFamily.regular,
  fontFamily.semiBold,
  fontFamily.monoMedium,
  fontFamily.monoSemiBold,
];

export type PdfRequest = { sessionId: string; includesNotes: boolean };

type PdfDependencies = Pick<Services, 'files' | 'pdfRenderer'> &
  Pick<DocumentOptions, 'assessor' | 'formatter'> & { database: Database };

export async function createSessionPdf(
  { database, files, pdfRenderer, assessor, formatter }: PdfDependencies,
  { sessionId, includesNotes }: PdfRequest,
): Promise<LocalFile> {
  const detail = await database.read((reader) => getReportDetail(reader, sessionId));
  if (!detail) throw new Error(`Session id=${sessionId} does not exist`);
  const markup = renderDocument(
    detail,
    { assessor, formatter, includesNotes },
    await loadFontFaces(files),
  );
  return pdfRenderer.renderPdf(
    markup,
    formatPdfFileName(detail.athlete.name, detail.session.startedAt),
  );
}

/** The web view that prints the document cannot load a local file. */
async function loadFontFaces(files: Files): Promise<string> {
  const rules = EMBEDDED_FAMILIES.map(async (family) => {
    const base64 = await files.readAssetBase64(FONT_ASSETS[family]);
    return `@font-face { font-family: ${family}; src: url(data:font/ttf;base64,${base64}); }`;
  });
  return (await Promise.all(rules)).join('\n');
}
