import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';
import { FONT_FILES, SUBSTITUTE_CHARACTER, toPrintableText } from './fonts';
import { wrapText } from './wrap-text';

/** US Letter. Every length is in points, from the top left corner. */
export const PAGE = { left: 48, top: 48, width: 516, bottom: 730 };

export const COLORS = {
  text: '#17201C',
  secondary: '#5C6761',
  accent: '#1E4D3F',
  rule: '#D5D8D3',
  shade: '#EEF2EF',
};

export interface TextStyle {
  font: keyof typeof FONT_FILES;
  size: number;
  color: string;
  /** Right-aligned, with digits of equal width. */
  isNumeric?: boolean;
}

export const TEXT_STYLES = {
  title: { font: 'bold', size: 19, color: COLORS.text },
  subtitle: { font: 'regular', size: 11, color: COLORS.secondary },
  heading: { font: 'bold', size: 11, color: COLORS.accent },
  body: { font: 'regular', size: 9, color: COLORS.text },
  muted: { font: 'regular', size: 9, color: COLORS.secondary },
  strong: { font: 'bold', size: 9, color: COLORS.text },
  label: { font: 'regular', size: 7.5, color: COLORS.secondary },
} satisfies Record<string, TextStyle>;

export function getLineHeight({ size }: TextStyle): number {
  return size * 1.3;
}

/** Text that Inter's contextual alternates could change: `3x4` to `3×4`, or `->` to an arrow. */
const CONTEXTUAL_ALTERNATE_PATTERN = /[<>]|\d[x*]/;

/** Sets font features only where `text` needs them, because PDFKit then does not cache its layout. */
function getTextOptions(text: string, { isNumeric = false }: TextStyle): PDFKit.Mixins.TextOptions {
  if (!isNumeric && !CONTEXTUAL_ALTERNATE_PATTERN.test(text)) return { lineBreak: false };
  // fontkit takes an object to turn a feature off; @types/pdfkit declares only the array form.
  const features = { calt: false, tnum: isNumeric } as unknown as PDFKit.Mixins.OpenTypeFeatures[];
  return { features, lineBreak: false };
}

/** A PDF document with a vertical cursor. Text passes through `wrapText` before `drawLine`. */
export class PageWriter {
  readonly document: PDFKit.PDFDocument;
  y = PAGE.top;
  hasSubstitutes = false;
  private readonly widthsByKey = new Map<string, number>();

  constructor(title: string, createdAt: Date) {
    this.document = new PDFDocument({
      size: 'LETTER',
      margin: 0,
      bufferPages: true,
      lang: 'en-CA',
      displayTitle: true,
      info: {
        Title: toPrintableText(title),
        Creator: 'Mining Claims Map',
        CreationDate: createdAt,
      },
    });
    for (const [name, file] of Object.entries(FONT_FILES)) this.document.registerFont(name, file);
  }

  addPage(): void {
    this.document.addPage();
    this.y = PAGE.top;
  }

  hasSpace(height: number): boolean {
    return this.y + height <= PAGE.bottom;
  }

  ensureSpace(height: number): void {
    if (!this.hasSpace(height)) this.addPage();
  }

  wrapText(text: string, width: number, style: TextStyle): string[] {
    const printableText = toPrintableText(text);
    this.hasSubstitutes ||= printableText.includes(SUBSTITUTE_CHARACTER);
    return wrapText(printableText, width, (segment) => this.measureText(segment, style));
  }

  drawLine(line: string, x: number, y: number, width: number, style: TextStyle): void {
    if (line === '') return;
    const left = style.isNumeric ? x + width - this.measureText(line, style) : x;
    this.document.font(style.font, style.size).fillColor(style.color);
    this.document.text(line, left, y, getTextOptions(line, style));
  }

  /** Draws `text` across the page at the cursor, and moves the cursor below it. */
  drawParagraph(text: string, style: TextStyle): void {
    for (const line of this.wrapText(text, PAGE.width, style)) {
      this.ensureSpace(getLineHeight(style));
      this.drawLine(line, PAGE.left, this.y, PAGE.width, style);
      this.y += getLineHeight(style);
    }
  }

  drawRule(y: number, color = COLORS.rule, x = PAGE.left, width = PAGE.width): void {
    this.document
      .moveTo(x, y)
      .lineTo(x + width, y)
      .lineWidth(0.5)
      .stroke(color);
  }

  finish(): Promise<Buffer> {
    this.document.end();
    return buffer(this.document);
  }

  private measureText(text: string, style: TextStyle): number {
    const key = `${style.font} ${style.size} ${style.isNumeric} ${text}`;
    const width =
      this.widthsByKey.get(key) ??
      this.document.font(style.font, style.size).widthOfString(text, getTextOptions(text, style));
    this.widthsByKey.set(key, width);
    return width;
  }
}
