import { getErrorMessage, SourceError } from '../source-error';
import { isRecord } from '../source-row';

const QUOTE = 0x22;
const BACKSLASH = 0x5c;
const COMMA = 0x2c;
const OPEN_BRACKET = 0x5b;
const CLOSE_BRACKET = 0x5d;
const OPEN_BRACE = 0x7b;
const CLOSE_BRACE = 0x7d;
/** The nesting depth inside the top-level `features` array. */
const FEATURES_DEPTH = 2;

export interface FeatureBatch {
  /** The collection's other members, as far as they have been read. */
  members: Record<string, unknown>;
  features: unknown[];
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new SourceError(`The file is not valid JSON: ${getErrorMessage(error)}`);
  }
}

function parseMembers(text: string): Record<string, unknown> {
  const members = parseJson(text);
  return isRecord(members) ? members : {};
}

/**
 * Yields the features of a GeoJSON FeatureCollection as its text arrives. It only finds the commas
 * between features: `JSON.parse` parses and validates all of the text, many times faster than a
 * streaming parser written in JavaScript.
 */
export async function* splitFeatureCollection(
  chunks: AsyncIterable<string> | Iterable<string>,
): AsyncGenerator<FeatureBatch> {
  let section = 'header' as 'header' | 'features' | 'footer';
  let header = '';
  let members: Record<string, unknown> = {};
  /** The text of the current section that earlier chunks left unparsed. */
  let pendingText = '';
  let depth = 0;
  let isInString = false;
  let isEscaped = false;

  for await (const chunk of chunks) {
    let startIndex = 0;
    /** Where the last complete feature of this chunk ends. */
    let endIndex = -1;
    for (let index = 0; index < chunk.length && section !== 'footer'; index++) {
      const code = chunk.charCodeAt(index);
      if (isInString) {
        isInString = isEscaped || code !== QUOTE;
        isEscaped = !isEscaped && code === BACKSLASH;
      } else if (code === QUOTE) {
        isInString = true;
      } else if (code === COMMA) {
        if (section === 'features' && depth === FEATURES_DEPTH) endIndex = index;
      } else if (code === OPEN_BRACE || code === OPEN_BRACKET) {
        depth++;
        if (section !== 'header' || depth !== FEATURES_DEPTH) continue;
        header = pendingText + chunk.slice(0, index + 1);
        if (!/"features"\s*:\s*\[$/.test(header.slice(-256))) continue;
        section = 'features';
        members = parseMembers(`${header}]}`);
        pendingText = '';
        startIndex = index + 1;
      } else if (code === CLOSE_BRACE || code === CLOSE_BRACKET) {
        depth--;
        if (section !== 'features' || depth >= FEATURES_DEPTH) continue;
        section = 'footer';
        endIndex = index;
      }
    }

    if (endIndex >= 0) {
      const features = parseJson(`[${pendingText}${chunk.slice(startIndex, endIndex)}]`);
      yield { members, features: features as unknown[] };
      pendingText = '';
      // The footer keeps its closing bracket; a comma is dropped.
      startIndex = section === 'footer' ? endIndex : endIndex + 1;
    }
    pendingText += chunk.slice(startIndex);
  }

  if (section === 'header')
    throw new SourceError(
      'The file is not a GeoJSON FeatureCollection: it has no "features" array',
    );
  if (section === 'features')
    throw new SourceError('The file is truncated: it ends inside the "features" array');
  yield { members: parseMembers(header + pendingText), features: [] };
}
