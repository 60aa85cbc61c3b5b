import { extractText, getDocumentProxy } from 'unpdf';

/** Returns the text of each page, with single spaces between words. */
export async function readPdfPages(bytes: Uint8Array): Promise<string[]> {
  const { text } = await extractText(await getDocumentProxy(new Uint8Array(bytes)));
  return text.map((page) => page.replace(/\s+/g, ' '));
}
