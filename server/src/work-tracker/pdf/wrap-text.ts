/** Returns the width of `text` in points. */
export type TextMeasurer = (text: string) => number;

function wrapParagraph(paragraph: string, maxWidth: number, measureText: TextMeasurer): string[] {
  const words = paragraph.match(/\S+ */g) ?? [];
  const segments = words.flatMap((word) =>
    measureText(word.trimEnd()) > maxWidth ? [...word] : word,
  );
  const lines: string[] = [];
  let line = '';
  let lineWidth = 0;
  for (const segment of segments) {
    if (line !== '' && lineWidth + measureText(segment.trimEnd()) > maxWidth) {
      lines.push(line.trimEnd());
      line = '';
      lineWidth = 0;
    }
    line += segment;
    lineWidth += measureText(segment);
  }
  return [...lines, line.trimEnd()];
}

/**
 * Breaks `text` at spaces, and inside a word that is wider than `maxWidth`. Consecutive blank lines
 * become one. PDFKit's own tables cut off a row that is taller than a page, so rows are drawn line by line.
 */
export function wrapText(text: string, maxWidth: number, measureText: TextMeasurer): string[] {
  return text
    .trim()
    .replace(/\n\s*\n/g, '\n\n')
    .split('\n')
    .flatMap((paragraph) => wrapParagraph(paragraph, maxWidth, measureText));
}
