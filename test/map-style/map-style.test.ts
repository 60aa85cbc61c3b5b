import { existsSync } from 'node:fs';
import { expression, featureFilter, latest, validate } from '@mapbox/mapbox-gl-style-spec';
import {
  buildMapContent,
  getRemoteSource,
} from '@mining-claims/app/src/layers/style/build-map-content';
import { getClaimStatus } from '@mining-claims/core/claims/claim-status';
import { listLayers } from '@mining-claims/core/layers/catalog';
import { PROVINCE_CODES } from '@mining-claims/core/provinces/province-config';
import { addDays, toEpochDay } from '@mining-claims/core/time/calendar-date';
import { CLAIM_COLORS } from '@mining-claims/app/src/ui/claim-colors';
import { describe, expect, test } from 'vitest';

const TODAY = '2027-01-10';
const EMPTY_SOURCE = { type: 'geojson', data: { type: 'FeatureCollection', features: [] } };

function buildContent(
  province,
  {
    scheme = 'light',
    tenureRights = ['mineral'],
    layers = listLayers(province),
    getSource = (layer) => getRemoteSource(layer, 'https://api.example.com/{z}/{x}/{y}'),
  } = {},
) {
  const drawnLayers = layers.map((layer) => ({ layer, source: getSource(layer), opacity: 0.7 }));
  return buildMapContent({ drawnLayers, hasOwnBase: true, scheme, today: TODAY, tenureRights });
}

function listErrors({ sources, layers }) {
  return validate({ version: 8, glyphs: 'file:///{fontstack}/{range}.pbf', sources, layers }).map(
    (error) => error.message,
  );
}

describe.each(PROVINCE_CODES)('the style of %s', (province) => {
  const packedLayers = listLayers(province).filter(
    ({ symbol }) => !['raster', 'hillshade', 'contours', 'terrain'].includes(symbol.kind),
  );

  test.each(['light', 'dark'])('passes Mapbox’s validator with every layer on, in %s', (scheme) => {
    expect(listErrors(buildContent(province, { scheme }))).toEqual([]);
  });

  test('passes Mapbox’s validator over GeoJSON sources', () => {
    expect(
      listErrors(buildContent(province, { layers: packedLayers, getSource: () => EMPTY_SOURCE })),
    ).toEqual([]);
  });

  test('has no remote URL over GeoJSON sources', () => {
    expect(
      JSON.stringify(
        buildContent(province, { layers: packedLayers, getSource: () => EMPTY_SOURCE }),
      ),
    ).not.toContain('://');
  });

  test('names only images that `npm run assets` has rendered', () => {
    const imageNames = JSON.stringify(buildContent(province).layers).match(/[a-z]+-[0-9a-f]{6}\b/g);

    expect(imageNames.filter((name) => !existsSync(`app/assets/map-images/${name}.png`))).toEqual(
      [],
    );
  });
});

describe('a claim in a tile', () => {
  function listLayerIds(properties, options) {
    const { layers } = buildContent('BC', options);
    return layers
      .filter(
        ({ source, type, filter }) =>
          source === 'claims' &&
          type === 'fill' &&
          featureFilter(filter).filter({ zoom: 10 }, { type: 3, properties }),
      )
      .map(({ id }) => id);
  }

  test.each([-400, -1, 0, 60, 90, 91, 365, 366])(
    'has the colour of its status with %i days left',
    (daysLeft) => {
      const expiresAt = addDays(TODAY, daysLeft);
      const { paint } = buildContent('ON').layers.find(({ id }) => id === 'claims-fill');
      const color = expression.createExpression(paint['fill-color'], {
        ...latest.paint_fill['fill-color'],
        type: 'string',
      });

      const result = color.value.evaluate(
        { zoom: 10 },
        { properties: { kind: 'claim', right: 'mineral', expiryDay: toEpochDay(expiresAt) } },
      );

      expect(result).toBe(
        CLAIM_COLORS[getClaimStatus({ kind: 'claim', expiresAt, removedAt: null }, TODAY)],
      );
    },
  );

  test('is hatched when it is a lease', () => {
    expect(listLayerIds({ kind: 'lease', right: 'mineral' })).toEqual(['claims-hatch']);
  });

  test('is drawn when it is an undated application', () => {
    expect(listLayerIds({ kind: 'application', right: 'mineral' })).toEqual(['claims-fill']);
  });

  test('is hidden when its right is filtered out', () => {
    expect(listLayerIds({ kind: 'claim', right: 'mineral' }, { tenureRights: ['placer'] })).toEqual(
      [],
    );
  });
});
