import { Readable } from 'node:stream';
import fc from 'fast-check';
import Papa from 'papaparse';
import { expect, test } from 'vitest';
import { readCsv } from './csv';

const EXPECTED_ROW = {
  attributes: { NAME: 'Dorée', AU: '1.5' },
  geometry: { type: 'Point', coordinates: [-81.33, 48.51] },
};

async function readRows(content: string | Buffer, options = {}) {
  const rows = [];
  for await (const batch of readCsv(Readable.from([Buffer.from(content)]), options))
    rows.push(...batch);
  return rows;
}

test.each([
  ['a byte order mark and CRLF', '\ufeffName,Au,Latitude,Longitude\r\nDorée,1.5,48.51,-81.33\r\n'],
  ['semicolons and decimal commas', 'Name;Au;Lat;Long\nDorée;1,5;48,51;-81,33'],
  ['tabs', 'Name\tAu\tLAT_DD\tLON_DD\nDorée\t1.5\t48.51\t-81.33'],
  ['title rows', 'sep=,\nTill, 2026,,\n,,,\nName,Au,Lat,Lon\nDorée,1.5,48.51,-81.33'],
  ['empty rows and columns', 'Name,Au,Lat,Lon,,\n\nDorée,1.5,48.51,-81.33,,\n,,,,,\n'],
  ['spaces and quotes', '"Name", Au ,"Lat", "Lon"\n"Dorée", 1.5 , 48.51, "-81.33"'],
  ['hemisphere letters', 'Name,Au,Lat,Lon\nDorée,1.5,48.51° N,81.33° W'],
  ['X and Y columns', 'X,Y,Name,Au\n-81.33,48.51,Dorée,1.5'],
])('reads a file with %s', async (_description, content) => {
  expect(await readRows(content)).toMatchObject([EXPECTED_ROW]);
});

test.each([
  ['Name,Easting,Northing\nA,475627,5373040', 'no columns named Latitude and Longitude'],
  ['Name,Lat,Lon\nA,48.51,81.33', 'The first has Lat "48.51" and Lon "81.33"'],
  ['Name,Lat,Lon\nA,-81.33,48.51', 'The first has Lat "-81.33"'],
  ['Title\nName,Lat,Lon\nA, B,48.51,-81.33', 'got 4 on line 3'],
  ['Name,Lat,Lon\nA,48.51,-81.33\nB,48.5', 'cut short'],
  ['Lat,Lon,Name\n48.51,-81.33,"Dor', 'cut short'],
  ['Au,Lat,Lon,AU\n1,48.51,-81.33,2', 'two columns named AU'],
  [Buffer.from('Name,Lat,Lon\nDorée,48.51,-81.33', 'latin1'), 'in Excel: "CSV UTF-8"'],
])('names the cause for %j', async (content, expectedMessage) => {
  await expect(readRows(content)).rejects.toThrow(expectedMessage);
});

test.each(['1.340,25', '1\u00a0340,25'])('reads %s beside decimal commas', async (value) => {
  const [row] = await readRows(`Au;Lat;Lon\n${value};48,51;-81,33`);
  expect(row.attributes.AU).toBe('1340.25');
});

test('reads the encoding that the source names', async () => {
  const content = Buffer.from('Name,Au,Lat,Lon\nDorée,1.5,48.51,-81.33', 'latin1');
  expect(await readRows(content, { encoding: 'windows-1252' })).toMatchObject([EXPECTED_ROW]);
});

test('yields a null geometry for one row without a position', async () => {
  const rows = await readRows('Name,Lat,Lon\nA,,\nB,48.51,-81.33');
  expect(rows.map((row) => row.geometry?.type)).toEqual([undefined, 'Point']);
});

test('returns any text that another CSV library wrote', async () => {
  const name = fc.string({ unit: fc.constantFrom(...'aé",;\t\n ') });
  const delimiter = fc.constantFrom(',', ';', '\t');
  await fc.assert(
    fc.asyncProperty(fc.array(name, { minLength: 1 }), delimiter, async (names, delimiter) => {
      const records = names.map((Name) => ({ Name, Lat: 48.51, Lon: -81.33 }));
      const rows = await readRows(Papa.unparse(records, { delimiter }));
      expect(rows.map((row) => row.attributes.NAME)).toEqual(names.map((n) => n.trim() || null));
    }),
    { seed: 1 },
  );
});
