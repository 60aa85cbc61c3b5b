import { Readable } from 'node:stream';
import type { Point } from 'geojson';
import { CsvError, parse } from 'csv-parse';
import type { SourceRow } from '../source-definition';
import { SourceError } from '../source-error';
import { createRowConverter, toFieldName } from '../source-row';
import { decodeText, type ByteStream } from './decode-text';

const DELIMITERS = [',', ';', '\t', '|'];
const LINE_ENDINGS = ['\r\n', '\n', '\r'];
/** The header must start within this many characters, below any title rows. */
const HEADER_SEARCH_LENGTH = 65_536;
const BATCH_SIZE = 1_000;

/** Such as `Latitude`, `LAT_DD`, `Decimal Latitude`, `Lat_WM84dd` or `Latitude (°N)`. */
const LATITUDE_NAME =
  /^(DEC(IMAL)?|DD|GPS)?LAT(ITUDE)?(DD|DEC(IMAL)?|DEG(REES)?|N|(NAD|WGS|WM)?8[34])*$/;
const LONGITUDE_NAME =
  /^(DEC(IMAL)?|DD|GPS)?(LON(G|GITUDE)?|LNG)(DD|DEC(IMAL)?|DEG(REES)?|[EW]|(NAD|WGS|WM)?8[34])*$/;
const DEGREES = /^([-+−]?)(\d+(?:[.,]\d+)?)\s*°?\s*([NW]?)$/i;
/** Such as `12,5`, `<0,5`, `1.340,25` or `1 340`. */
const DECIMAL_COMMA_NUMBER = /^[-<>]?(\d+|[1-9]\d{0,2}([.\s]\d{3})+)(,\d+)?$/;

export interface CsvOptions {
  encoding?: string;
  /** True when the file needs no latitude and longitude columns. */
  isTable?: boolean;
}

interface Layout {
  delimiter: string;
  /** The number of characters above the header. */
  headerOffset: number;
  titleLineCount: number;
}

/** Returns the indexes of the longitude and latitude columns. GDAL and QGIS name them X and Y. */
function findPositionColumns(names: string[]): [number, number] | null {
  const compactNames = names.map((name) => name.toUpperCase().replace(/[^A-Z0-9]/g, ''));
  const candidates: [number, number][] = [
    [
      compactNames.findIndex((name) => LONGITUDE_NAME.test(name)),
      compactNames.findIndex((name) => LATITUDE_NAME.test(name)),
    ],
    [compactNames.indexOf('X'), compactNames.indexOf('Y')],
  ];
  return candidates.find((indexes) => !indexes.includes(-1)) ?? null;
}

/** The header is the first line that names the position columns, under any one delimiter. */
function findLayout(head: string): Layout {
  const lines = head.split(/(?<=\n|\r(?!\n))/);
  let headerOffset = 0;
  for (const [titleLineCount, line] of lines.entries()) {
    const delimiter = DELIMITERS.find((candidate) => findPositionColumns(line.split(candidate)));
    if (delimiter) return { delimiter, headerOffset, titleLineCount };
    headerOffset += line.length;
  }
  throw new SourceError(
    `The CSV file has no columns named Latitude and Longitude. Its first line is: ${lines[0]?.trim().slice(0, 300)}`,
  );
}

function parseDegrees(text = ''): number {
  const [, sign = '', digits = '', hemisphere = ''] = DEGREES.exec(text.trim()) ?? [];
  const isNegative = ['-', '−'].includes(sign) || hemisphere.toUpperCase() === 'W';
  return (isNegative ? -1 : 1) * Number.parseFloat(digits.replace(',', '.'));
}

/** In Canada any other sign means swapped columns, a missing minus sign, or 0 for "unknown". */
function parsePoint(lonText?: string, latText?: string): Point | null {
  const [lon, lat] = [parseDegrees(lonText), parseDegrees(latText)];
  return lon < 0 && lat > 0 ? { type: 'Point', coordinates: [lon, lat] } : null;
}

function toDecimalPoint(value: string): string {
  return DECIMAL_COMMA_NUMBER.test(value) ? value.replace(/[.\s]/g, '').replace(',', '.') : value;
}

function assertUniqueNames(names: string[]): void {
  const fields = names.map(toFieldName);
  const repeatedField = fields.find((field, index) => field && fields.indexOf(field) !== index);
  if (repeatedField) throw new SourceError(`The CSV file has two columns named ${repeatedField}`);
}

async function* readRecords(
  chunks: AsyncGenerator<string>,
  isTable: boolean,
): AsyncGenerator<string[]> {
  let head = '';
  while (head.length < HEADER_SEARCH_LENGTH) {
    const chunk = await chunks.next();
    if (chunk.done) break;
    head += chunk.value;
  }
  const { delimiter, headerOffset, titleLineCount } = isTable
    ? { delimiter: ',', headerOffset: 0, titleLineCount: 0 }
    : findLayout(head);

  async function* streamTable(): AsyncGenerator<string> {
    // Empty lines in place of the titles keep the line numbers of csv-parse's errors right.
    yield '\n'.repeat(titleLineCount) + head.slice(headerOffset);
    yield* chunks;
  }
  const parser = parse({
    delimiter,
    record_delimiter: LINE_ENDINGS,
    relax_quotes: true,
    trim: true,
    skip_empty_lines: true,
    skip_records_with_empty_values: true,
  });
  const text = Readable.from(streamTable()).on('error', (error) => parser.destroy(error));
  try {
    yield* text.pipe(parser);
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw new SourceError(
      `The CSV file is cut short, or a row does not match the header's columns: ${error.message}`,
    );
  } finally {
    text.destroy();
  }
}

/** Every value is text. A file with decimal commas yields its numbers with decimal points. */
export async function* readCsv(
  bytes: ByteStream,
  { encoding, isTable = false }: CsvOptions = {},
): AsyncGenerator<SourceRow[]> {
  // A table is read only for its ASCII identifiers, so its encoding need not be known.
  const records = readRecords(decodeText(bytes, encoding, !isTable), isTable);
  const header = await records.next();
  if (header.done) return;
  const names = header.value;
  const [lonIndex, latIndex] = findPositionColumns(names) ?? [-1, -1];
  const convertRow = createRowConverter();
  let firstRecord: string[] | undefined;
  let hasPosition = false;
  let hasDecimalCommas = false;
  let rows: SourceRow[] = [];

  try {
    assertUniqueNames(names);
    for await (const record of records) {
      hasDecimalCommas ||= [lonIndex, latIndex].some((index) => record[index]?.includes(','));
      const properties: Record<string, string> = {};
      record.forEach((value, index) => {
        const name = names[index];
        if (!name) return;
        properties[name] = hasDecimalCommas ? toDecimalPoint(value) : value;
      });
      const row = convertRow(properties, parsePoint(record[lonIndex], record[latIndex]));
      firstRecord ??= record;
      hasPosition ||= row.geometry !== null;
      if (rows.push(row) < BATCH_SIZE) continue;
      yield rows;
      rows = [];
    }
  } finally {
    await records.return(undefined);
  }

  if (firstRecord && !hasPosition && !isTable)
    throw new SourceError(
      `No row of the CSV file has a position in decimal degrees, such as 48.51 and -81.33. The first has ${names[latIndex]} "${firstRecord[latIndex]}" and ${names[lonIndex]} "${firstRecord[lonIndex]}"`,
    );
  yield rows;
}
