import { html, type Html, type HtmlValue } from '@/lib/pdf/html';

export type Column = { name: string; unit?: string; isEmphasized?: boolean };

export type Row = {
  heading: HtmlValue;
  /** One value per column. A subheading has none. */
  values: readonly string[];
  kind?: 'statistic' | 'uncounted' | 'subheading';
};

type Table = { heading: string; columns: Column[]; rows: Row[]; className?: string };

/** A section stays on one page unless `canBreak` is set. */
export function renderSection(
  title: HtmlValue,
  content: HtmlValue,
  { canBreak = false } = {},
): Html {
  return html`<section class="${!canBreak && 'unbroken'}">
    <h2>${title}</h2>
    ${content}
  </section>`;
}

export function renderTable({ heading, columns, rows, className }: Table): Html {
  const headings = columns.map(
    ({ name, unit }) => html`<th>${name}${unit && html`<br />${unit}`}</th>`,
  );
  return html`<table class="${className}">
    <thead>
      <tr>
        <th>${heading}</th>
        ${headings}
      </tr>
    </thead>
    <tbody>
      ${rows.map((row) => renderRow(row, columns))}
    </tbody>
  </table>`;
}

/** Renders nothing without notes. */
export function renderNotes(notes: string | null): HtmlValue {
  if (!notes) return null;
  return html`<p class="notes"><b>Assessor’s notes.</b> ${notes}</p>`;
}

function renderRow({ heading, values, kind }: Row, columns: Column[]): Html {
  const cells = values.map(
    (value, index) =>
      html`<td class="${columns[index]?.isEmphasized && 'emphasized'}">${value}</td>`,
  );
  const columnSpan = columns.length + 1 - values.length;
  return html`<tr class="${kind}">
    <th colspan="${columnSpan}">${heading}</th>
    ${cells}
  </tr>`;
}
