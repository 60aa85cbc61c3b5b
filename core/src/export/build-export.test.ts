import { gpx, kml } from '@tmcw/togeojson';
import { DOMParser, onErrorStopParsing } from '@xmldom/xmldom';
import { parse } from 'csv-parse/sync';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { buildClaim, buildFeature } from '../../../test/support/records';
import { buildNote } from '../../../test/support/saved-items';
import { toClaim } from '../claims/claim-status';
import { findLayer } from '../layers/catalog';
import { buildExport } from './build-export';
import { convertClaim, convertFeature, convertSavedItem } from './rows';

const buildContent = (format, rows) => buildExport(format, rows, 'Test', '2027-01-10').content;
const parseXml = (text) =>
  new DOMParser({ onError: onErrorStopParsing }).parseFromString(text, 'text/xml');
const parseCsv = (text) => parse(text, { bom: true, columns: true });

const READERS = {
  kml: (rows) => kml(parseXml(buildContent('kml', rows))).features,
  gpx: (rows) => gpx(parseXml(buildContent('gpx', rows))).features,
  geojson: (rows) => JSON.parse(buildContent('geojson', rows)).features,
};

const buildNoteRow = (overrides = {}) => convertSavedItem({ ...buildNote(), ...overrides });
const buildClaimRow = (overrides = {}) =>
  convertClaim(toClaim(buildClaim(overrides), new Date('2027-01-10T17:00:00Z')));

const toRing = (...points) => [...points, points[0]].map(([x, y]) => [-81 + x / 100, 48 + y / 100]);
const OUTER_RING = toRing([0, 0], [4, 0], [4, 4], [0, 4]);
const HOLE = toRing([1, 1], [1, 3], [3, 3], [3, 1]);

describe.each([
  ['kml', 'Placemark', 'description'],
  ['gpx', 'wpt', 'desc'],
])('%s text', (format, rowTag, descriptionTag) => {
  function readText(title, body) {
    const [element] = parseXml(
      buildContent(format, [buildNoteRow({ title, body })]),
    ).getElementsByTagName(rowTag);
    return ['name', descriptionTag].map((tag) => element.getElementsByTagName(tag)[0].textContent);
  }

  test('keeps markup characters as text', () => {
    expect(readText('Au & Ag <2 g/t>', 'see ]]> trench')).toEqual([
      'Au & Ag <2 g/t>',
      'see ]]> trench',
    ]);
  });

  test('replaces the characters that XML cannot hold', () => {
    expect(readText('a\0b\ud83d', 'c\vd 🪨')).toEqual(['a\uFFFDb\uFFFD', 'c\uFFFDd 🪨']);
  });

  test('returns any typed text unchanged', () => {
    const unit = fc.constantFrom(...'aé🪨 \n<>&"\'', ']]>', '&amp;', '<!--', '$&');
    const text = fc.string({ unit, minLength: 1 });

    fc.assert(
      fc.property(
        text,
        text,
        (title, body) => void expect(readText(title, body)).toEqual([title, body]),
      ),
      { seed: 4 },
    );
  });
});

test.each(['kml', 'gpx', 'geojson'])('%s places a note at its position', (format) => {
  expect(READERS[format]([buildNoteRow()])).toMatchObject([
    {
      geometry: { type: 'Point', coordinates: [-81.33, 48.51] },
      properties: { name: 'Quartz vein' },
    },
  ]);
});

test.each([
  ['kml', { utm_zone: '17U', utm_easting: '475627', utm_northing: '5373040' }],
  ['geojson', { utm_zone: '17U', utm_easting: 475627, utm_northing: 5373040 }],
  ['gpx', { cmt: 'UTM 17U 475627 5373040' }],
])('%s carries UTM', (format, expected) => {
  expect(READERS[format]([buildNoteRow()])[0].properties).toMatchObject(expected);
});

test.each(['kml', 'geojson'])(
  '%s has a boundary with its hole, wound by the right-hand rule',
  (format) => {
    const geometry = { type: 'Polygon', coordinates: [OUTER_RING.toReversed(), HOLE.toReversed()] };

    const [feature] = READERS[format]([buildClaimRow({ geometry })]);

    expect(feature.geometry).toEqual({ type: 'Polygon', coordinates: [OUTER_RING, HOLE] });
  },
);

test('kml has each part of a claim in two parts', () => {
  const geometry = {
    type: 'MultiPolygon',
    coordinates: [[OUTER_RING], [toRing([5, 5], [6, 5], [6, 6])]],
  };

  expect(READERS.kml([buildClaimRow({ geometry })])[0].geometry.geometries).toHaveLength(2);
});

test('gpx has the corners of a claim as waypoints, without the vertices along its sides', () => {
  const geometry = {
    type: 'Polygon',
    coordinates: [toRing([1, 0], [2, 0], [2, 0], [2, 2], [0, 2], [0, 0])],
  };

  const waypoints = READERS.gpx([buildClaimRow({ geometry })]).filter(
    ({ geometry }) => geometry.type === 'Point',
  );

  expect(
    waypoints.map(({ properties, geometry }) => [properties.name, ...geometry.coordinates]),
  ).toEqual([
    ['612847 C1', -80.98, 48],
    ['612847 C2', -80.98, 48.02],
    ['612847 C3', -81, 48.02],
    ['612847 C4', -81, 48],
  ]);
});

test('gpx has its elements in the order of GPX 1.1', () => {
  const root = parseXml(buildContent('gpx', [buildClaimRow(), buildNoteRow()])).documentElement;
  const listChildNames = (element) => [...element.childNodes].flatMap((node) => node.tagName ?? []);

  expect(listChildNames(root)).toEqual(['metadata', 'wpt', 'wpt', 'wpt', 'wpt', 'wpt', 'trk']);
  expect(listChildNames(root.getElementsByTagName('wpt')[4])).toEqual([
    'time',
    'name',
    'cmt',
    'desc',
  ]);
  expect(listChildNames(root.getElementsByTagName('trk')[0])).toEqual(['name', 'desc', 'trkseg']);
});

test('credits the publisher of a record', () => {
  const layer = findLayer('ON', 'occurrences');

  const [feature] = READERS.geojson([convertFeature(layer, buildFeature())]);

  expect(feature.properties.source).toContain('Ontario');
});

test('says that a claim past its date is still held', () => {
  expect(buildClaimRow({ expiresAt: '2026-12-01' }).attributes.status).toBe(
    'Past its date, still held',
  );
});

test('gives a claim a position on its own ground when its centre is in a hole', () => {
  const { point } = buildClaimRow({
    geometry: { type: 'Polygon', coordinates: [OUTER_RING, HOLE] },
  });

  expect(Math.abs(point.lon + 80.98)).toBeCloseTo(0.01);
});

describe('csv', () => {
  test('starts with a byte order mark, so that Excel shows accents', () => {
    expect(buildContent('csv', [buildNoteRow()]).charAt(0)).toBe('\uFEFF');
  });

  test('has one row for a note with quotes, a comma and two lines', () => {
    const content = buildContent('csv', [
      buildNoteRow({ title: 'Rivière, "A" vein', body: 'One\nTwo' }),
    ]);

    expect(parseCsv(content)).toMatchObject([
      { name: 'Rivière, "A" vein', description: 'One\nTwo' },
    ]);
  });

  test.each(['=1+1', '+1', '-1+1', '@SUM(A1)', '=1+1\nsecond line'])(
    'writes %j as text',
    (title) => {
      expect(parseCsv(buildContent('csv', [buildNoteRow({ title })]))[0].name).toBe(`'${title}`);
    },
  );

  test('writes the longitude and UTM as bare numbers', () => {
    expect(buildContent('csv', [buildNoteRow()])).toContain(',48.51,-81.33,17U,475627,5373040,');
  });

  test('has the columns of every kind of row, and boundaries as well-known text', () => {
    const claimRow = buildClaimRow({
      geometry: { type: 'Polygon', coordinates: [toRing([0, 0], [1, 0], [1, 1])] },
    });
    const featureRow = convertFeature(findLayer('ON', 'occurrences'), buildFeature());

    expect(parseCsv(buildContent('csv', [claimRow, featureRow]))).toMatchObject([
      {
        holder: 'Sample Minerals Ltd.',
        field_commodities: '',
        WKT: 'POLYGON ((-81 48, -80.99 48, -80.99 48.01, -81 48))',
      },
      { holder: '', field_commodities: 'Gold', WKT: 'POINT (-81.328 48.502)' },
    ]);
  });
});

test.each([
  ['Results for “Rivière” / ../A', 'results-for-riviere-a-2027-01-10.kml'],
  ['ᐊᒥᔅᒃ', 'export-2027-01-10.kml'],
])('names the file of %j safely', (title, expected) => {
  expect(buildExport('kml', [], title, '2027-01-10').fileName).toBe(expected);
});
