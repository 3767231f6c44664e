import { MODE_NAMES } from '../../models/comparison';
import type { CalendarDate } from '../../models/dates';
import { getPictureSize, type ExportDrawing } from '../../models/export';
import { fitSize, type Size } from '../../models/geometry';
import { html, type Html } from '../../models/html';
import { createDocument, createLetterhead, PAGE_PADDING, PORTRAIT_PAGE } from './letterhead';

const LANDSCAPE_PAGE: Size = { width: PORTRAIT_PAGE.height, height: PORTRAIT_PAGE.width };

/** A picture flatter than this, as height divided by width, is larger on a landscape page. */
const MAX_LANDSCAPE_HEIGHT_RATIO = 0.5;

/** Points of a page that the picture leaves to padding and text, long names included. */
const RESERVED_HEIGHT = 300;

const STYLES = `
  @page { margin: 0; }
  section { padding: ${PAGE_PADDING}pt ${PAGE_PADDING}pt 0; }
  section + section { page-break-before: always; }
  img { display: block; margin: 0 auto; }
  .captions { padding: 10pt 0; border-bottom: 0.5pt solid #d1d1d6; }
  .captions > * + * { text-align: right; }
  footer { padding-top: 8pt; font-size: 8pt; }
`;

export interface ExportPage {
  drawing: ExportDrawing;
  /** The drawing without its header, which the page prints as text. */
  pictureUri: string;
}

function createPage(
  { drawing, pictureUri }: ExportPage,
  pageSize: Size,
  date: CalendarDate,
  pageLabel: string,
): Html {
  const { content, header, captions, scaleNote } = drawing;
  const bounds = {
    width: pageSize.width - 2 * PAGE_PADDING,
    height: pageSize.height - RESERVED_HEIGHT,
  };
  // A percentage, because iOS and Android print a CSS length at slightly different sizes.
  const widthPercent = (100 * fitSize(getPictureSize(content, 1), bounds).width) / bounds.width;
  const modeName = content.kind === 'comparison' ? MODE_NAMES[content.view.mode] : null;

  return html`<section>
    ${createLetterhead({
      clinicName: header?.clinicName ?? null,
      patient: header?.patient ?? null,
      title: content.kind === 'comparison' ? 'Comparison' : 'Photo',
      subtitle: header?.location ?? null,
      date,
    })}
    <img src="${pictureUri}" alt="" style="width: ${widthPercent.toFixed(2)}%" />
    <div class="columns captions">
      ${captions.map(
        ({ title, detail }) =>
          html`<div>
            <p class="overline">${title}</p>
            <p>${detail}</p>
          </div>`,
      )}
    </div>
    <footer class="columns secondary">
      <p>${[modeName, scaleNote].filter(Boolean).join(' · ')}</p>
      <p>${pageLabel}</p>
    </footer>
  </section>`;
}

/** Returns the arguments of `Printer.renderPdf`, for one page per picture. */
export function createExportDocument(
  pages: ExportPage[],
  date: CalendarDate,
): { markup: string; pageSize: Size } {
  const isLandscape = pages.every(
    ({ drawing }) => getPictureSize(drawing.content, 1).height < MAX_LANDSCAPE_HEIGHT_RATIO,
  );
  const pageSize = isLandscape ? LANDSCAPE_PAGE : PORTRAIT_PAGE;
  const sections = pages.map((page, index) =>
    createPage(page, pageSize, date, `Page ${index + 1} of ${pages.length}`),
  );
  return { markup: createDocument('Clinical photography', STYLES, sections), pageSize };
}
