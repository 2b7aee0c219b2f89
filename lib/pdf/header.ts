import { parseISO } from 'date-fns';

import { LOGO_SVG } from '@/assets/artwork/logo';
import type { SessionDetail } from '@/lib/database/sessions';
import { formatDateTime } from '@/lib/format/dates';
import type { Formatter } from '@/lib/format/formatter';
import { formatProfileLine } from '@/lib/format/profile';
import { SESSION_STATUS_LABELS } from '@/lib/format/session-status';
import { attachUnits, capitalize, joinDetails } from '@/lib/format/text';
import { Html, html } from '@/lib/pdf/html';

export const DOCUMENT_TITLE = 'Jump assessment report';

const MAX_LARGE_NAME_LENGTH = 32;

export function renderHeader(
  { athlete, session }: SessionDetail,
  assessorName: string | null,
  formatter: Formatter,
): Html {
  // Age and body mass are those of the test, so that an old report reads the same later.
  const profile = { ...athlete, massKg: session.massKgAtTest };
  const profileLine = formatProfileLine(profile, formatter, parseISO(session.startedAt));
  const sessionLine = joinDetails([
    `${capitalize(session.protocol)} protocol`,
    session.status !== 'completed' && SESSION_STATUS_LABELS[session.status],
    formatDateTime(session.startedAt),
  ]);

  return html`<header>
    <div class="header-row">
      <div class="logo">${new Html(LOGO_SVG)}</div>
      <div>
        <b class="document-title">${DOCUMENT_TITLE}</b>
        <p>${sessionLine}</p>
      </div>
    </div>
    <div class="header-row">
      <div class="athlete">
        <h1 class="${athlete.name.length > MAX_LARGE_NAME_LENGTH && 'long'}">${athlete.name}</h1>
        <p>${joinDetails([athlete.sport, attachUnits(profileLine)])}</p>
      </div>
      <div>
        ${
          assessorName &&
          html`<p>Assessed by</p>
            <b>${assessorName}</b>`
        }
      </div>
    </div>
  </header>`;
}
