import { setImmediate } from 'node:timers/promises';
import type {
  Table,
  TableColumn,
  TableRow,
} from '@mining-claims/core/work-tracker/worksheets/worksheet';
import {
  COLORS,
  getLineHeight,
  PAGE,
  TEXT_STYLES,
  type PageWriter,
  type TextStyle,
} from './page-writer';

const CELL_PADDING_X = 5;
const CELL_PADDING_Y = 2.5;
const LINE_HEIGHT = getLineHeight(TEXT_STYLES.body);
/** A taller row continues on the next page. */
const MAX_UNBROKEN_LINE_COUNT = 12;

type RowStyle = NonNullable<TableRow['style']> | 'plain' | 'header';

const ROW_STYLES: Record<RowStyle, { text: TextStyle; isShaded?: boolean }> = {
  header: { text: { ...TEXT_STYLES.strong, size: 8, color: COLORS.secondary }, isShaded: true },
  plain: { text: TEXT_STYLES.body },
  muted: { text: TEXT_STYLES.muted },
  subtotal: { text: TEXT_STYLES.strong },
  total: { text: TEXT_STYLES.strong, isShaded: true },
};

interface RowLayout {
  cells: { x: number; width: number; style: TextStyle; lines: string[] }[];
  lineCount: number;
  isShaded: boolean;
}

function layOutRow(
  writer: PageWriter,
  columns: TableColumn[],
  texts: string[],
  rowStyle: RowStyle,
): RowLayout {
  const { text, isShaded = false } = ROW_STYLES[rowStyle];
  const shareWidth = PAGE.width / columns.reduce((sum, { widthShare }) => sum + widthShare, 0);
  let columnLeft = PAGE.left;
  const cells = columns.map(({ widthShare, isNumeric }, index) => {
    const x = columnLeft + CELL_PADDING_X;
    const width = widthShare * shareWidth - 2 * CELL_PADDING_X;
    const style = { ...text, isNumeric };
    columnLeft += widthShare * shareWidth;
    return { x, width, style, lines: writer.wrapText(texts[index] ?? '', width, style) };
  });
  return { cells, lineCount: Math.max(...cells.map(({ lines }) => lines.length)), isShaded };
}

/** Returns the height that the row needs on the page where it starts. */
function getStartHeight({ lineCount }: RowLayout): number {
  return Math.min(lineCount, MAX_UNBROKEN_LINE_COUNT) * LINE_HEIGHT + 2 * CELL_PADDING_Y;
}

function drawRow(writer: PageWriter, row: RowLayout, breakPage: () => void): void {
  if (!writer.hasSpace(getStartHeight(row))) breakPage();
  if (row.isShaded)
    writer.document.rect(PAGE.left, writer.y, PAGE.width, getStartHeight(row)).fill(COLORS.shade);
  writer.y += CELL_PADDING_Y;
  for (let lineIndex = 0; lineIndex < row.lineCount; lineIndex++) {
    if (!writer.hasSpace(LINE_HEIGHT)) {
      breakPage();
      writer.y += CELL_PADDING_Y;
    }
    for (const { x, width, style, lines } of row.cells)
      writer.drawLine(lines[lineIndex] ?? '', x, writer.y, width, style);
    writer.y += LINE_HEIGHT;
  }
  writer.y += CELL_PADDING_Y;
  writer.drawRule(writer.y);
}

const HEADING_HEIGHT = getLineHeight(TEXT_STYLES.heading) + 4;

/** Starts a new page unless `contentHeight` fits below the heading. */
export function drawHeading(writer: PageWriter, heading: string, contentHeight: number): void {
  writer.ensureSpace(HEADING_HEIGHT + contentHeight);
  const top = writer.y;
  writer.drawParagraph(heading, TEXT_STYLES.heading);
  writer.y = top + HEADING_HEIGHT;
}

/** Repeats the heading and the column labels on each page. */
export async function drawTable(
  writer: PageWriter,
  { heading, columns, rows }: Table,
): Promise<void> {
  const header = layOutRow(
    writer,
    columns,
    columns.map(({ label }) => label),
    'header',
  );
  const bodyRows: TableRow[] =
    rows.length > 0 ? rows : [{ cells: ['None recorded'], style: 'muted' }];

  function breakPage(): void {
    writer.addPage();
    drawHeading(writer, `${heading}, continued`, 0);
    drawRow(writer, header, breakPage);
  }

  for (const [index, { cells, style = 'plain' }] of bodyRows.entries()) {
    const row = layOutRow(writer, columns, cells, style);
    if (index === 0) {
      drawHeading(writer, heading, getStartHeight(header) + getStartHeight(row));
      drawRow(writer, header, breakPage);
    }
    drawRow(writer, row, breakPage);
    // Text layout is synchronous, and a long table must not delay other requests.
    await setImmediate();
  }
}
