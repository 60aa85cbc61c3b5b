import '@rnmapbox/maps/setup-jest';
import { listLayers } from '@mining-claims/core/layers/catalog';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { NativeModules, Platform } from 'react-native';
import { buildMapContent, getRemoteSource } from '../../../layers/style/build-map-content';

// The native modules of both platforms have these events, and the library's mock lacks them.
Object.assign(NativeModules.RNMBXModule.EventTypes, {
  CameraChanged: 'CameraChanged',
  MapLoadingError: 'MapLoadingError',
});

jest.mock('./own-style', () => ({
  OWN_STYLE_FONT: 'NotoSans',
  prepareOwnStyle: async () => '{"version":8}',
}));

jest.mock('expo-asset', () => ({
  Asset: {
    fromModule: () => ({ downloadAsync: async () => ({ localUri: 'file:///bundle/ring.png' }) }),
  },
}));
jest.mock('expo-file-system', () => ({
  File: class {
    base64 = async () => 'cmluZw==';
  },
}));

// The library's mock lacks these two, and the library reads them when it is loaded.
const nativeModule = Object.assign(NativeModules.RNMBXModule, {
  addCustomHeaderWithOptions: jest.fn(),
  removeCustomHeader: jest.fn(),
});
const {
  FillLayer,
  Images,
  MapView,
  SymbolLayer,
  Terrain,
  VectorSource,
} = require('@rnmapbox/maps');
const { MapboxMapView } = require('./MapboxMapView');

function buildContent(layerIds, version = 1) {
  const drawnLayers = listLayers('NS')
    .filter(({ id }) => layerIds?.includes(id) ?? true)
    .map((layer) => ({
      layer,
      opacity: 1,
      source: getRemoteSource(
        layer,
        `https://api.example.com/tiles/${layer.id}/${version}/{z}/{x}/{y}`,
      ),
    }));
  return buildMapContent({
    drawnLayers,
    hasOwnBase: false,
    scheme: 'light',
    today: '2027-01-10',
    tenureRights: ['mineral'],
  });
}

async function renderMap(overrides = {}) {
  const props = {
    ref: createRef(),
    baseStyleUrl: 'mapbox://styles/mapbox/streets-v12',
    content: buildContent(['claims']),
    images: {},
    initialCamera: { centre: { lat: 45, lon: -63 }, zoom: 8, heading: 0, pitch: 0 },
    tileAuthorization: null,
    bottomInset: 0,
    onCameraChange: jest.fn(),
    onIdle: jest.fn(),
    onPress: jest.fn(),
    onLongPress: jest.fn(),
    onLoadError: jest.fn(),
    ...overrides,
  };
  render(<MapboxMapView {...props} />);
  fireEvent(await screen.findByTestId('mapbox-map'), 'layout', {
    nativeEvent: { layout: { width: 390, height: 844 } },
  });
  return props;
}

/** Returns the library's mounted components, in the order of the native map's children. */
function listComponents() {
  return screen.UNSAFE_root.findAll(
    (node) => node.instance?.props?.id !== undefined && node.type.defaultProps,
  ).map((node) => node.instance);
}

function listLayerComponents() {
  return listComponents().filter(({ props }) => props.style);
}

test('mounts every style layer of the catalog from the bottom up', async () => {
  const { content } = await renderMap({ content: buildContent() });

  expect(listLayerComponents().map(({ props }) => props.id)).toEqual(
    content.layers.map(({ id }) => id),
  );
});

test('mounts the sources, sorted by ID, before the first layer', async () => {
  await renderMap({ content: buildContent(['claims', 'bedrock']) });

  const ids = listComponents().map(({ props }) => props.id);

  expect(ids.slice(0, 3)).toEqual(['bedrock', 'claims', 'bedrock-fill']);
});

test.each([
  ['a lower layer is turned on', buildContent(['claims', 'bedrock'])],
  ['the tile URL changes', buildContent(['claims'], 2)],
])('mounts the claim layers again when %s', async (_change, content) => {
  const props = await renderMap();
  const previousLayers = listLayerComponents();

  screen.rerender(<MapboxMapView {...props} content={content} />);

  expect(listLayerComponents().filter((layer) => previousLayers.includes(layer))).toHaveLength(0);
});

test('retains the lower layers when an upper layer is turned on', async () => {
  const props = await renderMap({ content: buildContent(['bedrock']) });
  const previousLayers = listLayerComponents();

  screen.rerender(<MapboxMapView {...props} content={buildContent(['claims', 'bedrock'])} />);

  expect(listLayerComponents().filter((layer) => previousLayers.includes(layer))).toHaveLength(
    previousLayers.length,
  );
});

test('passes an image in a form whose scale the platform applies', async () => {
  await renderMap({ images: { ring: 1 } });

  const location = Platform.OS === 'ios' ? { url: 'data:image/png;base64,cmluZw==' } : { image: 1 };

  expect(screen.UNSAFE_getByType(Images).props.images).toEqual({ ring: { ...location, scale: 3 } });
});

test('gives a layer its source and source layer', async () => {
  await renderMap();

  expect(screen.UNSAFE_getAllByType(FillLayer)[0].props).toMatchObject({
    sourceID: 'claims',
    sourceLayerID: 'claims',
  });
});

test('creates a new native source when the tile URL changes', async () => {
  const props = await renderMap();
  const firstSource = screen.UNSAFE_getByType(VectorSource).instance;

  screen.rerender(<MapboxMapView {...props} content={buildContent(['claims'], 2)} />);

  expect(screen.UNSAFE_getByType(VectorSource).instance === firstSource).toBe(false);
});

test('retains the native source when another layer is turned on', async () => {
  const props = await renderMap();
  const firstSource = screen.UNSAFE_getByType(VectorSource).instance;

  screen.rerender(<MapboxMapView {...props} content={buildContent(['claims', 'bedrock'])} />);

  expect(listComponents().includes(firstSource)).toBe(true);
});

test('raises the terrain from the elevation source', async () => {
  await renderMap({ content: buildContent(['terrain-3d']) });

  expect(screen.UNSAFE_getByType(Terrain.type).props.sourceID).toBe('terrain-3d');
});

test('labels the own base style in the bundled font', async () => {
  await renderMap({ baseStyleUrl: null });

  expect(screen.UNSAFE_getByType(SymbolLayer).props.style.textFont).toEqual(['NotoSans']);
});

test('reports a tap with its coordinate and screen point', async () => {
  const { onPress } = await renderMap();
  const feature = {
    geometry: { type: 'Point', coordinates: [-63, 45] },
    properties: { screenPointX: 10, screenPointY: 20 },
  };

  screen.UNSAFE_getByType(MapView).props.onPress(feature);

  expect(onPress).toHaveBeenCalledWith({ lat: 45, lon: -63 }, { x: 10, y: 20 });
});

test('queries a box as top, left, bottom, right', async () => {
  const { ref } = await renderMap();
  const query = jest
    .spyOn(screen.UNSAFE_getByType(MapView).instance, 'queryRenderedFeaturesInRect')
    .mockResolvedValue({ features: [] });

  await ref.current.queryFeatures([1, 2, 3, 4], ['claims-fill']);

  expect(query).toHaveBeenCalledWith([2, 1, 4, 3], [], ['claims-fill']);
});

test.each([
  ['https://api.example.com/tiles/pro/ON/heatmap/1/5/8/11.pbf', true],
  ['https://api.mapbox.com/v4/mapbox.satellite/5/8/11.jpg', false],
  ['https://api-example.com/tiles/pro/ON', false],
  ['https://other.example/?next=https://api.example.com/tiles/pro/ON', false],
])('sends the tile token to %s: %s', async (url, expected) => {
  await renderMap({
    tileAuthorization: { urlPrefix: 'https://api.example.com/tiles/pro/', token: 'secret' },
  });

  const [, , { urlRegexp }] = nativeModule.addCustomHeaderWithOptions.mock.lastCall;

  expect(new RegExp(urlRegexp).test(url)).toBe(expected);
});
