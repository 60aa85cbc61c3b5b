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

function drawFooters(writer: PageWriter, footerLines: string[]): void {
  const style = TEXT_STYLES.label;
  const lines = footerLines.flatMap((line) => writer.wrapText(line, PAGE.width - 70, style));
  const pageCount = writer.document.bufferedPageRange().count;
  for (let pageIndex = 0; pageIndex < pageCount; pageIndex++) {
    writer.document.switchToPage(pageIndex);
    writer.drawRule(FOOTER_TOP - 5);
    lines.forEach((line, index) =>
      writer.drawLine(line, PAGE.left, FOOTER_TOP + 10 * index, PAGE.width, style),
    );
    const pageNumber = `Page ${pageIndex + 1} of ${pageCount}`;
    writer.drawLine(pageNumber, PAGE.left, FOOTER_TOP, PAGE.width, { ...style, isNumeric: true });
  }
}

export async function renderWorksheet(
  worksheet: Worksheet,
  input: WorksheetInput,
  receipts: Receipts,
  now: Date,
): Promise<Buffer> {
  const { province, rules, tenureId, entries } = input;
  const title = `${worksheet.title} · ${rules.titleLabel} ${tenureId}`;
  const writer = new PageWriter(title, now);
  drawTitle(writer, worksheet, input);
  for (const block of worksheet.buildBlocks(input)) await drawBlock(writer, block);
  entries.forEach((entry, index) => {
    const jpeg = receipts.get(entry.id);
    if (jpeg) drawReceipt(writer, input, entry, index, jpeg);
  });
  drawFooters(writer, [
    `${title} · Prepared ${formatDate(getProvinceDate(province, now))}`,
    `Not the official form. File through ${PROVINCES[province].registry.name}. Amounts are in Canadian dollars.`,
    ...(writer.hasSubstitutes
      ? [`${SUBSTITUTE_CHARACTER} stands for a character that could not be printed.`]
      : []),
  ]);
  return writer.finish();
}
