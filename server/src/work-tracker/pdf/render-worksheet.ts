import { setImmediate } from 'node:timers/promises';
import { getProvinceDate, PROVINCES } from '@mining-claims/core/provinces/provinces';
import type { WorkEntry } from '@mining-claims/core/saved-items/saved-item';
import { formatDate } from '@mining-claims/core/time/calendar-date';
import { getCategory } from '@mining-claims/core/work-tracker/work-rules';
import {
  formatAmount,
  formatReceiptName,
} from '@mining-claims/core/work-tracker/worksheets/common-blocks';
import type {
  Worksheet,
  WorksheetInput,
} from '@mining-claims/core/work-tracker/worksheets/worksheet';
import { drawBlock } from './draw-blocks';
import { drawHeading } from './draw-table';
import { SUBSTITUTE_CHARACTER } from './fonts';
import { COLORS, PAGE, PageWriter, TEXT_STYLES } from './page-writer';

const FOOTER_TOP = PAGE.bottom + 12;

/** The JPEG of each entry that has a receipt to print, by entry ID. */
export type Receipts = Map<string, Buffer>;

function drawTitle(writer: PageWriter, worksheet: Worksheet, { province }: WorksheetInput): void {
  writer.drawParagraph(worksheet.title, TEXT_STYLES.title);
  writer.drawParagraph(`${worksheet.subtitle} · ${PROVINCES[province].name}`, TEXT_STYLES.subtitle);
  writer.y += 8;
  writer.document.rect(PAGE.left, writer.y, PAGE.width, 1.5).fill(COLORS.accent);
}

function drawReceipt(
  writer: PageWriter,
  { rules }: WorksheetInput,
  entry: WorkEntry,
  entryIndex: number,
  jpeg: Buffer,
): void {
  const { label } = getCategory(rules, entry.category);
  writer.addPage();
  drawHeading(writer, formatReceiptName(entryIndex), 0);
  writer.drawParagraph(
    [formatDate(entry.date), label, formatAmount(entry.costCents)].join(' · '),
    TEXT_STYLES.body,
  );
  const top = writer.y + 10;
  writer.document.image(jpeg, PAGE.left, top, {
    fit: [PAGE.width, PAGE.bottom - top],
    align: 'center',
  });
}

function drawFooter(
  writer: PageWriter,
  lines: string[],
  pageIndex: number,
  pageCount: number,
): void {
  const style = TEXT_STYLES.label;
  writer.drawRule(FOOTER_TOP - 5);
  lines
    .flatMap((line) => writer.wrapText(line, PAGE.width - 70, style))
    .forEach((line, index) =>
      writer.drawLine(line, PAGE.left, FOOTER_TOP + 10 * index, PAGE.width, style),
    );
  const pageNumber = `Page ${pageIndex + 1} of ${pageCount}`;
  writer.drawLine(pageNumber, PAGE.left, FOOTER_TOP, PAGE.width, { ...style, isNumeric: true });
}

async function drawBody(
  writer: PageWriter,
  worksheet: Worksheet,
  input: WorksheetInput,
): Promise<void> {
  drawTitle(writer, worksheet, input);
  for (const block of worksheet.buildBlocks(input)) await drawBlock(writer, block);
}

/** Draws the body while `pendingReceipts` load. Yields to the event loop after each row and page. */
export async function renderWorksheet(
  worksheet: Worksheet,
  input: WorksheetInput,
  pendingReceipts: Promise<Receipts>,
  now: Date,
): Promise<Buffer> {
  const { province, rules, tenureId, entries } = input;
  const title = `${worksheet.title} · ${rules.titleLabel} ${tenureId}`;
  const writer = new PageWriter(title, now);
  const [receipts] = await Promise.all([pendingReceipts, drawBody(writer, worksheet, input)]);

  const footerLines = [
    `${title} · Prepared ${formatDate(getProvinceDate(province, now))}`,
    `Not the official form. File through ${PROVINCES[province].registry.name}. Amounts are in Canadian dollars.`,
    ...(writer.hasSubstitutes
      ? [`${SUBSTITUTE_CHARACTER} stands for a character that could not be printed.`]
      : []),
  ];
  const bodyPageCount = writer.document.bufferedPageRange().count;
  const pageCount = bodyPageCount + receipts.size;
  let pageIndex = 0;
  while (pageIndex < bodyPageCount) {
    writer.document.switchToPage(pageIndex);
    drawFooter(writer, footerLines, pageIndex++, pageCount);
    await setImmediate();
  }
  for (const [entryIndex, entry] of entries.entries()) {
    const jpeg = receipts.get(entry.id);
    if (!jpeg) continue;
    // Otherwise `finish` compresses every page in one synchronous call.
    writer.document.flushPages();
    drawReceipt(writer, input, entry, entryIndex, jpeg);
    drawFooter(writer, footerLines, pageIndex++, pageCount);
    await setImmediate();
  }
  return writer.finish();
}
