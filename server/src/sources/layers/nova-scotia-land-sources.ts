import type { FeatureSource } from '../source-definition';
import { describeWater } from './common-describers';
import { defineFeatureSource, matchCategory } from './define-feature-source';
import { formatRounded } from './display-values';
import { listLayerIdRange, locateNovaRocLayer, locateNovaScotiaPortal } from '../service-locations';

/** NovaROC's layer IDs by legend category. The reserves stay among them in case the IDs have shifted. */
const RESTRICTED_LAYER_IDS = {
  closed: listLayerIdRange(23, 33),
  'non-mineral': [12],
  conditional: listLayerIdRange(35, 41),
};

const CLOSED_DESIGNATION = /wilderness area|nature reserve|(provincial|national) park/i;
const MARINE_STRUCTURE = /wharf|breakwater|dry ?dock|slipway/i;

export const NOVA_SCOTIA_LAND_SOURCES: FeatureSource[] = [
  ...Object.entries(RESTRICTED_LAYER_IDS).flatMap(([category, layerIds]) =>
    layerIds.map((layerId) =>
      defineFeatureSource({
        id: `ns-restricted-lands-${layerId}`,
        layerId: 'restricted-lands',
        location: locateNovaRocLayer(layerId),
        describeFeature: () => ({ category }),
      }),
    ),
  ),
  defineFeatureSource({
    id: 'ns-first-nation-reserves',
    layerId: 'first-nation-reserves',
    location: locateNovaRocLayer(40, 'Indian Reserve Lands (T24)'),
  }),
  defineFeatureSource({
    id: 'ns-treasure-licence-area',
    layerId: 'treasure-licence-area',
    location: locateNovaRocLayer(19, 'Oak Island Treasure Licenses'),
  }),
  defineFeatureSource({
    id: 'ns-protected-areas',
    layerId: 'protected-areas',
    location: locateNovaScotiaPortal('ticv-5du5'),
    isConfirmed: true,
    describeFeature: (values) => ({
      category: matchCategory(values.PROTECT1, [['park', CLOSED_DESIGNATION]]),
      recordUrl: values.WEB_URL,
      attributes: {
        HA_GIS: formatRounded(values.HA_GIS),
        WEB_URL: null,
        SYMBOL: null,
      },
    }),
  }),
  defineFeatureSource({
    id: 'ns-crown-land',
    layerId: 'crown-land',
    location: locateNovaScotiaPortal('3nka-59nz'),
    isConfirmed: true,
    describeFeature: (values) => ({
      attributes: {
        HECTARES: formatRounded(values.HECTARES),
        ACRES: null,
        SYMBOL: null,
        FCODE: null,
      },
    }),
  }),
  ...Object.entries({ lines: 'fpca-jrmt', polygons: 'h8jb-hzrm' }).map(([kind, resourceId]) =>
    defineFeatureSource({
      id: `ns-water-${kind}`,
      layerId: 'water',
      location: locateNovaScotiaPortal(resourceId),
      isConfirmed: true,
      describeFeature: (values, row, importDate) =>
        MARINE_STRUCTURE.test(values.FEAT_DESC ?? '')
          ? null
          : {
              ...describeWater(values, row, importDate),
              attributes: { FEAT_CODE: null, ZVALUE: null },
            },
    }),
  ),
];
