import { formatLongDate, type CalendarDate } from '../../models/dates';
import type { ExportHeader } from '../../models/export';
import type { Size } from '../../models/geometry';
import { html, type Html } from '../../models/html';

/** A4, in points. */
export const PORTRAIT_PAGE: Size = { width: 595, height: 842 };

export const PAGE_PADDING = 40;

const BASE_STYLES = `
  * { box-sizing: border-box; margin: 0; }
  body {
    font: 10pt/1.4 -apple-system, Roboto, Inter, 'Helvetica Neue', Arial, sans-serif;
    color: #1c1c1e;
    overflow-wrap: anywhere;
    -webkit-print-color-adjust: exact;
    -webkit-text-size-adjust: none;
  }
  h1 { font-size: 17pt; line-height: 1.2; letter-spacing: -0.3pt; }
  .secondary { color: #636368; }
  .overline { font-size: 7.5pt; font-weight: 600; color: #0062ce; }
  .columns { display: flex; justify-content: space-between; gap: 24pt; }
  .trailing { text-align: right; }
  .letterhead { align-items: baseline; padding-bottom: 8pt; }
  .letterhead strong { font-size: 13pt; letter-spacing: -0.2pt; }
  .letterhead .trailing { flex: none; font-size: 9pt; }
  .rule { height: 2pt; background: linear-gradient(90deg, #0a84ff, #00c7be); }
  .heading { padding: 16pt 0 14pt; }
  .heading > * { flex: 1; }
`;

interface Letterhead extends Pick<ExportHeader, 'clinicName' | 'patient'> {
  title: string;
  subtitle: string | null;
  date: CalendarDate;
}

/** `bdi` keeps a right-to-left name from reordering the text around it. */
export function createLetterhead({ clinicName, patient, title, subtitle, date }: Letterhead): Html {
  return html`
    <header class="columns letterhead">
      <strong><bdi>${clinicName ?? 'Clinical photography'}</bdi></strong>
      <p class="secondary trailing">Exported ${formatLongDate(date)}</p>
    </header>
    <div class="rule"></div>
    <div class="columns heading">
      <div>
        <h1>${title}</h1>
        <p class="secondary"><bdi>${subtitle}</bdi></p>
      </div>
      ${
        patient &&
        html`<div class="trailing">
          <p class="overline">Patient</p>
          <p>
            <strong><bdi>${patient.name}</bdi></strong>
          </p>
          <p class="secondary">${patient.identifiers}</p>
        </div>`
      }
    </div>
  `;
}

/** `title` becomes the PDF's metadata, so it must not identify a patient. */
export function createDocument(title: string, styles: string, body: Html[]): string {
  const styleElement: Html = { markup: `<style>${BASE_STYLES}${styles}</style>` };
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title}</title>
        ${styleElement}
      </head>
      <body>
        ${body}
      </body>
    </html>`.markup;
}
