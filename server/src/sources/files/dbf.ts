import { isAscii } from 'node:buffer';
import { SourceError } from '../source-error';
import type { ByteStream } from './decode-text';

const DESCRIPTOR_LENGTH = 32;
const DESCRIPTORS_END = 0x0d;
const DELETED_FLAG = 0x2a;

export type DbfRecord = Record<string, string | number | boolean | null>;

interface DbfField {
  name: string;
  type: string;
  offset: number;
  length: number;
}

interface DbfHeader {
  recordCount: number;
  recordLength: number;
  fields: DbfField[];
}

type Decoder = InstanceType<typeof TextDecoder>;

function parseHeader(bytes: Buffer, decoder: Decoder): DbfHeader {
  const fields: DbfField[] = [];
  // Each record starts with its deletion flag.
  let offset = 1;
  for (
    let start = DESCRIPTOR_LENGTH;
    start + DESCRIPTOR_LENGTH <= bytes.length && bytes[start] !== DESCRIPTORS_END;
    start += DESCRIPTOR_LENGTH
  ) {
    const name = decoder.decode(bytes.subarray(start, start + 11)).replace(/\0.*/s, '');
    const length = bytes.readUInt8(start + 16);
    fields.push({ name, type: bytes.toString('latin1', start + 11, start + 12), offset, length });
    offset += length;
  }
  const recordLength = bytes.readUInt16LE(10);
  if (offset > recordLength) throw new SourceError('The .dbf file has a malformed header');
  return { recordCount: bytes.readUInt32LE(4), recordLength, fields };
}

function parseValue(type: string, text: string): DbfRecord[string] {
  switch (type) {
    case 'N':
    case 'F':
      return Number.parseFloat(text);
    case 'D':
      return /^[1-9]\d{7}$/.test(text)
        ? `${text.slice(0, 4)}-${text.slice(4, 6)}-${text.slice(6)}`
        : null;
    case 'L':
      return /[TYFN]/i.test(text) ? /[TY]/i.test(text) : null;
    default:
      return text;
  }
}

function parseRecord(bytes: Buffer, fields: DbfField[], decoder: Decoder): DbfRecord {
  // Most records are ASCII, and decoding one whole is several times faster than field by field.
  const asciiText = isAscii(bytes) ? bytes.toString('ascii') : null;
  const record: DbfRecord = {};
  for (const { name, type, offset, length } of fields) {
    const end = offset + length;
    const text = asciiText?.slice(offset, end) ?? decoder.decode(bytes.subarray(offset, end));
    record[name] = parseValue(type, text);
  }
  return record;
}

/**
 * Yields a dBASE table in batches, with null for a deleted record and dates as `YYYY-MM-DD`. The
 * `shapefile` package returns deleted records, reads a blank date as 1899, and ignores the record
 * count that shows a file to be truncated.
 */
export async function* readDbf(
  bytes: ByteStream,
  encoding: string,
): AsyncGenerator<(DbfRecord | null)[]> {
  // Not fatal: writers cut text at the field's length, also inside a character.
  const decoder = new TextDecoder(encoding);
  let header: DbfHeader | undefined;
  let pendingBytes = Buffer.alloc(0);
  let readCount = 0;

  for await (const chunk of bytes) {
    pendingBytes = Buffer.concat([pendingBytes, chunk]);
    if (!header) {
      if (pendingBytes.length < DESCRIPTOR_LENGTH) continue;
      const headerLength = Math.max(pendingBytes.readUInt16LE(8), DESCRIPTOR_LENGTH);
      if (pendingBytes.length < headerLength) continue;
      header = parseHeader(pendingBytes.subarray(0, headerLength), decoder);
      pendingBytes = pendingBytes.subarray(headerLength);
    }
    const records: (DbfRecord | null)[] = [];
    while (readCount < header.recordCount && pendingBytes.length >= header.recordLength) {
      const recordBytes = pendingBytes.subarray(0, header.recordLength);
      const isDeleted = recordBytes[0] === DELETED_FLAG;
      records.push(isDeleted ? null : parseRecord(recordBytes, header.fields, decoder));
      pendingBytes = pendingBytes.subarray(header.recordLength);
      readCount++;
    }
    yield records;
  }

  if (!header || readCount < header.recordCount)
    throw new SourceError(`The .dbf file is truncated after ${readCount} records`);
}
