import type { Block, Field } from '@mining-claims/core/work-tracker/worksheets/worksheet';
import { drawHeading, drawTable } from './draw-table';
import { COLORS, getLineHeight, PAGE, TEXT_STYLES, type PageWriter } from './page-writer';

const BLOCK_GAP = 12;
const FIELDS_PER_ROW = 3;
const FIELD_GAP = 12;
const FIELD_ROW_GAP = 5;
/** Leaves room for handwriting. */
const SIGNATURE_HEIGHT = 22;
const CERTIFICATION_HEIGHT = 52;
const LABEL_HEIGHT = getLineHeight(TEXT_STYLES.label);
const LINE_HEIGHT = getLineHeight(TEXT_STYLES.body);

function drawFieldRow(
  writer: PageWriter,
  fields: Field[],
  columnCount: number,
  blankHeight: number,
): void {
  const width = (PAGE.width + FIELD_GAP) / columnCount - FIELD_GAP;
  const valueLines = fields.map(({ value }) => writer.wrapText(value, width, TEXT_STYLES.body));
  const valueHeight = Math.max(
    blankHeight,
    ...valueLines.map(({ length }) => length * LINE_HEIGHT),
  );
  writer.ensureSpace(LABEL_HEIGHT + valueHeight);
  const valueTop = writer.y + LABEL_HEIGHT;
  fields.forEach(({ label, value }, index) => {
    const x = PAGE.left + index * (width + FIELD_GAP);
    writer.drawLine(label, x, writer.y, width, TEXT_STYLES.label);
    if (value === '') writer.drawRule(valueTop + blankHeight, COLORS.secondary, x, width);
    valueLines[index]?.forEach((line, lineIndex) =>
      writer.drawLine(line, x, valueTop + lineIndex * LINE_HEIGHT, width, TEXT_STYLES.body),
    );
  });
  writer.y = valueTop + valueHeight + FIELD_ROW_GAP;
}

/** A value is drawn as one paragraph, so that its length limit keeps its row within a page. */
function drawFields(writer: PageWriter, fields: Field[]): void {
  const flatFields = fields.map(({ label, value }) => ({
    label,
    value: value.replace(/,?\s*[\n\r\v\f\u0085\u2028\u2029]\s*/g, ', '),
  }));
  for (let index = 0; index < fields.length; index += FIELDS_PER_ROW)
    drawFieldRow(
      writer,
      flatFields.slice(index, index + FIELDS_PER_ROW),
      FIELDS_PER_ROW,
      LINE_HEIGHT,
    );
  writer.y -= FIELD_ROW_GAP;
}

export async function drawBlock(writer: PageWriter, block: Block): Promise<void> {
  writer.y += BLOCK_GAP;
  switch (block.kind) {
    case 'table':
      return drawTable(writer, block);
    case 'fields':
      drawHeading(writer, block.heading, LABEL_HEIGHT + LINE_HEIGHT);
      return drawFields(writer, block.fields);
    case 'paragraph':
      drawHeading(writer, block.heading, 2 * LINE_HEIGHT);
      return writer.drawParagraph(block.text, TEXT_STYLES.body);
    case 'certification':
      drawHeading(writer, block.heading, CERTIFICATION_HEIGHT);
      writer.drawParagraph(block.text, TEXT_STYLES.body);
      writer.y += FIELD_ROW_GAP;
      return drawFieldRow(writer, block.fields, block.fields.length, SIGNATURE_HEIGHT);
  }
}
