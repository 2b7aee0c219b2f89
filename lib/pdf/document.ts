import type { Assessor } from '@/lib/api/types';
import type { ReportDetail } from '@/lib/database/report-detail';
import type { Formatter } from '@/lib/format/formatter';
import { DOCUMENT_TITLE, renderHeader } from '@/lib/pdf/header';
import { Html, html } from '@/lib/pdf/html';
import { renderManualBody } from '@/lib/pdf/manual-body';
import { PAGE_RULE } from '@/lib/pdf/page';
import { renderSmartBody } from '@/lib/pdf/smart-body';
import { STYLESHEET } from '@/lib/pdf/stylesheet';
import { hasReport } from '@/lib/report/smart-report';

export type DocumentOptions = {
  /** The signed-in assessor, who is not necessarily the owner. */
  assessor: Pick<Assessor, 'id' | 'displayName'>;
  formatter: Formatter;
  /** Whether to print the session's notes. The athlete's notes are never printed. */
  includesNotes: boolean;
};

/** A self-contained HTML document. `fontFaces` holds the CSS rules that embed the fonts. */
export function renderDocument(
  detail: ReportDetail,
  options: DocumentOptions,
  fontFaces: string,
): string {
  const { athlete, session, trials } = detail;
  const { assessor, formatter, includesNotes } = options;
  const ownerName = athlete.ownerId === assessor.id ? assessor.displayName : athlete.ownerName;
  const notes = includesNotes ? session.notes : null;
  const body = hasReport(session)
    ? renderSmartBody(detail, notes, formatter)
    : renderManualBody(trials, notes, formatter);

  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <title>${DOCUMENT_TITLE}: ${athlete.name}</title>
        ${new Html(`<style>${fontFaces}${PAGE_RULE}${STYLESHEET}</style>`)}
      </head>
      <body>
        ${renderHeader(detail, ownerName, formatter)} ${body}
      </body>
    </html>`.markup;
}
