import XmlBuilder from 'fast-xml-builder';

/** Characters that XML 1.0 cannot hold, even escaped. One of them makes a reader refuse the file. */
const ILLEGAL_CHARACTERS = /[^\t\n\r\u0020-\uD7FF\uE000-\uFFFD\u{10000}-\u{10FFFF}]/gu;

const builder = new XmlBuilder({ ignoreAttributes: false, attributeNamePrefix: '@', format: true });

/** Keys are elements, in order; `@name` is an attribute; an array repeats its element. Text is escaped. */
export function buildXml(root: object): string {
  const declaration = { '@version': '1.0', '@encoding': 'UTF-8' };
  return builder.build({ '?xml': declaration, ...root }).replace(ILLEGAL_CHARACTERS, '\uFFFD');
}
