import { toCellKey } from '@mining-claims/core/grids/staking-grid';
import { screen, waitFor } from '@testing-library/react-native';
import {
  createPhone,
  insertClaims,
  insertFeatures,
  launchApp,
  loadNodeModule,
  markLayerLoaded,
  press,
  startBackend,
} from '../support/app-harness';
import { buildTargetSources, getTargetCentre, moveNorth } from '../support/prospecting-fixtures';
import { buildClaim, TEST_POINTS } from '../support/records';

const { buildTargets } = loadNodeModule('server/src/prospecting/build-targets.ts');
const { buildTiles } = loadNodeModule('server/src/tiles/build-tiles.ts');
const { listMissingGroundLayers } = loadNodeModule('core/src/ground/restrictions.ts');

const CELL_HEIGHT_METRES = 463;
const GOLD_CENTRE = getTargetCentre();
const SOURCES = [
  ...buildTargetSources('Gold Ridge', GOLD_CENTRE),
  ...buildTargetSources('Copper Hill', getTargetCentre(10), ['Copper']),
];

async function launchWithData({
  province = 'ON',
  claims = [],
  features = [],
  isGroundLoaded = true,
  preparePhone = () => {},
} = {}) {
  const backend = await startBackend();
  if (claims.length > 0) await insertClaims(backend, claims);
  if (features.length > 0) await insertFeatures(backend, features);
  if (isGroundLoaded)
    for (const { id } of listMissingGroundLayers(province, ['mineral', 'placer'], []))
      await markLayerLoaded(backend, province, id);
  await buildTargets(backend, province);
  if (features.length > 0) await buildTiles(backend, province);
  const phone = await createPhone(backend, { province, user: 'pro' });
  preparePhone(phone);
  await launchApp(phone);
  await phone.map.panTo(moveNorth(TEST_POINTS[province], -40_000), 7);
  return phone;
}

async function openTool(name) {
  await press(/Tools/);
  await press(name);
}

async function openCalculator(options = {}) {
  const phone = await launchWithData(options);
  await openTool(/Staking calculator/);
  await screen.findByText(/CAD a (cell|ha)/);
  await phone.map.panTo(TEST_POINTS[options.province ?? 'ON'], 13);
  return phone;
}

/** Taps a column of cells northward from the test point. */
async function pressCells({ map }, cellCount, province = 'ON') {
  for (let index = 0; index < cellCount; index++)
    await map.press(moveNorth(TEST_POINTS[province], index * CELL_HEIGHT_METRES));
}

/** Gives the first target 103 unheld cells, which is more than the calculator takes. */
function enlargeFirstTarget({ services }) {
  const { fetch } = services;
  services.fetch = async (url, init) => {
    const response = await fetch(url, init);
    if (!url.endsWith('/targets')) return response;
    const page = await response.json();
    page.targets[0].ground.unheldCellKeys = Array.from({ length: 103 }, (_, index) =>
      toCellKey({ column: 13_000 + (index % 10), row: 11_700 + Math.floor(index / 10) }),
    );
    return { status: response.status, text: async () => JSON.stringify(page) };
  };
}

describe('the staking calculator', () => {
  test('acceptance 8: four cells show their count, their summed area and four times the fee', async () => {
    const phone = await openCalculator();

    await pressCells(phone, 4);

    for (const text of ['4', '85.6', '$200', '4 × $50 CAD'])
      expect(screen.getByText(text)).toBeOnTheScreen();
  });

  test('a second tap deselects a cell, and Undo brings it back', async () => {
    const phone = await openCalculator();
    await pressCells(phone, 2);

    await pressCells(phone, 1);
    expect(screen.getByText('$50')).toBeOnTheScreen();
    await press('Undo');

    expect(screen.getByText('$100')).toBeOnTheScreen();
  });

  test('Undo after closing it restores the selection', async () => {
    const phone = await openCalculator();
    await pressCells(phone, 2);
    await press('Close');

    await press('Undo');

    expect(await screen.findByText('$100')).toBeOnTheScreen();
  });

  test('opened again, it offers the selection that it was closed with', async () => {
    const phone = await openCalculator();
    await pressCells(phone, 2);
    await press('Close');
    await openTool(/Staking calculator/);

    await press('Restore');

    expect(await screen.findByText('$100')).toBeOnTheScreen();
  });

  test('a held cell is priced, with a warning that names the claim', async () => {
    const phone = await openCalculator({ claims: [buildClaim()] });

    await pressCells(phone, 2);

    expect(await screen.findByText('by claim 612847, due 11 Mar 2029.')).toBeOnTheScreen();
    expect(screen.getByText('$100')).toBeOnTheScreen();
  });

  test('the tract description is copied with its corners', async () => {
    const phone = await openCalculator();
    await pressCells(phone, 1);

    await press('Copy tract description');

    expect(phone.services.system.copyText).toHaveBeenCalledWith(
      expect.stringMatching(/\n42A11C388\nCorners \(NAD83\):\n17U 475530 5371929\n/),
    );
  });

  test('the tract description is shared from the details', async () => {
    const phone = await openCalculator();
    await pressCells(phone, 1);
    await press(/of work within/);

    await press('Share tract description');

    expect(phone.services.system.shareText).toHaveBeenCalledWith(
      expect.stringMatching(/^Ontario mineral claim: 1 cell, 21.4 ha\n42A11C388\n/),
    );
  });

  test('cells are not called clear while a layer is missing', async () => {
    const phone = await openCalculator({ isGroundLoaded: false });

    await pressCells(phone, 1);

    expect(await screen.findByText(/^Not loaded: Claims/)).toBeOnTheScreen();
    expect(screen.queryByText(/No claim or closure/)).toBeNull();
    expect(phone.map.props.content.sources['selected-cell-marks'].data.features).toEqual([]);
  });

  test('after an offline restart it prices from the stored fees, and says that the ground is unchecked', async () => {
    const phone = await openCalculator();
    screen.unmount();
    await phone.setOnline(false);
    await launchApp(phone);
    await openTool(/Staking calculator/);

    await pressCells(phone, 2);

    expect(screen.getByText('$100')).toBeOnTheScreen();
    expect(await screen.findByText('Couldn’t check this ground')).toBeOnTheScreen();
  });

  test('a tap while the grid is hidden zooms in and selects nothing', async () => {
    const phone = await openCalculator();
    await phone.map.panTo(TEST_POINTS.ON, 6);

    await pressCells(phone, 1);

    await waitFor(() => expect(phone.map.camera.zoom).toBeGreaterThan(11));
    expect(screen.getByText('$0')).toBeOnTheScreen();
  });

  test('a placer application outside the designated areas has a warning', async () => {
    const phone = await openCalculator({ province: 'BC' });
    await pressCells(phone, 1, 'BC');

    await press('Placer');

    expect(await screen.findByText(/outside the designated placer areas/)).toBeOnTheScreen();
    expect(screen.getByText('$5 CAD a ha')).toBeOnTheScreen();
  });

  test('the selection stops at 100 cells', async () => {
    const phone = await launchWithData({ features: SOURCES, preparePhone: enlargeFirstTarget });
    await openTool(/Targets/);
    await press(/Near Gold Ridge/);

    await press('Price 103 unheld cells');
    await phone.map.panTo(TEST_POINTS.ON, 13);
    await pressCells(phone, 1);

    expect(await screen.findByText('$5,000')).toBeOnTheScreen();
    expect(screen.getByText(/3 more cells are left out/)).toBeOnTheScreen();
  });
});

describe('targets', () => {
  test('acceptance 9: British Columbia shows that they are not available', async () => {
    await launchWithData({ province: 'BC' });

    await openTool(/Targets/);

    expect(await screen.findByText(/not available for this province/)).toBeOnTheScreen();
  });

  test('the list and the heatmap show together', async () => {
    const { map } = await launchWithData({ features: SOURCES });

    await openTool(/Targets/);

    expect(await screen.findByText('1. Near Gold Ridge')).toBeOnTheScreen();
    await waitFor(() =>
      expect(map.props.content.layers.map(({ type }) => type)).toContain('heatmap'),
    );
  });

  test('"Open ground only" drops a held target', async () => {
    await launchWithData({ features: SOURCES, claims: [buildClaim({ point: GOLD_CENTRE })] });
    await openTool(/Targets/);

    await press('Open ground only');

    expect(await screen.findByText('1. Near Copper Hill')).toBeOnTheScreen();
    expect(screen.getByText('Open ground')).toBeOnTheScreen();
  });

  test('a commodity keeps only its targets', async () => {
    await launchWithData({ features: SOURCES });
    await openTool(/Targets/);

    await press('Commodity');
    await press('Copper');

    expect(await screen.findByText('1. Near Copper Hill')).toBeOnTheScreen();
  });

  test('no target is called open while a layer is missing', async () => {
    await launchWithData({ features: SOURCES, isGroundLoaded: false });

    await openTool(/Targets/);

    expect(await screen.findAllByText('Not fully checked')).toHaveLength(2);
  });
});

describe('a claim', () => {
  async function openClaim() {
    const phone = await launchWithData({
      features: SOURCES,
      claims: [buildClaim({ point: GOLD_CENTRE })],
    });
    await phone.map.press(GOLD_CENTRE, { claims: [{ id: '612847' }] });
    return phone;
  }

  test('shows the work that is due', async () => {
    await openClaim();

    expect(await screen.findByText('About $400')).toBeOnTheScreen();
  });

  test('is assessed factor by factor', async () => {
    await openClaim();

    await press('Assess');

    expect(await screen.findByLabelText(/^Fault proximity, 15 of 15 points/)).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Historic workings, no data/)).toBeOnTheScreen();
  });

  test('has its evidence shown on the map', async () => {
    const { map } = await openClaim();
    await press('Assess');

    await press('Show the evidence on the map');

    expect(await screen.findByText('Gold Ridge')).toBeOnTheScreen();
    expect(map.props.content.sources).toHaveProperty('faults');
    expect(map.props.content.sources.evidence.data.geometry.coordinates).toHaveLength(2);
  });
});
