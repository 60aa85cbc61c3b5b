import { getCellConditions } from '@mining-claims/core/ground/cell-conditions';
import { Command } from 'commander';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import {
  buildTitleRow,
  createTenureRegistry,
  getTestCellKey,
} from '../../../../test/support/tenure-registry';
import { findClaimRecord } from '../../claims/claim-repository';
import { createPostgisGeodataStore } from '../../features/postgis-geodata-store';
import { reportUnlocatedTitles } from '../../jobs/operator-notices';
import { registerImportCommands } from '../commands';

const OTHER_HOLDER = { HOLDER: '(100) Sample Gold Ltd.' };
const LAPSED = buildTitleRow('ON', '1', { cellCount: 2, CLAIM_DUE_: '2027-01-10' });
const LOCATED = buildTitleRow('ON', '2', OTHER_HOLDER);
const UNLOCATED = { ...LOCATED, geometry: null };
/** In place of a night's rows: a month passes without an import. */
const MONTH = null;

function withRing(row, selectPositions) {
  const ring = selectPositions(row.geometry.coordinates[0]);
  return { ...row, geometry: { type: 'Polygon', coordinates: [ring] } };
}

function collapsePolygon(row) {
  return withRing(row, ([a, b]) => [a, b, b, a]);
}

/** Imports each list of claims on a night of its own, from 2027-01-10. */
async function importNights(province, ...nights) {
  const registry = await createTenureRegistry(province);
  for (const rows of nights) {
    if (rows === MONTH) {
      registry.backend.clock.setNow('2027-02-12T17:00:00Z');
      continue;
    }
    registry.publishClaims(rows);
    expect((await registry.importNight())[0].status).toMatch(/succeeded|unchanged/);
  }
  return registry;
}

async function listOpenedCellIndexes(province, ...nights) {
  const cells = await (await importNights(province, ...nights)).listOpenedCells();
  return cells.map((cell) => cell.cellIndex);
}

async function getRecentLapse({ backend }, cellIndex) {
  const store = createPostgisGeodataStore(backend.database, 'ON');
  const cellKeys = [getTestCellKey('ON', cellIndex)];
  const { cells } = await getCellConditions(store, cellKeys, 'mineral', backend.clock.getNow());
  return cells[0].recentLapse;
}

describe('ground that an unlocated title may hold', () => {
  test.each([
    ['no geometry', UNLOCATED],
    ['no area', collapsePolygon(LOCATED)],
    ['no geometry and no number', { ...buildTitleRow('ON', null), geometry: null }],
  ])('never opens while the title has %s', async (_, row) => {
    expect(await listOpenedCellIndexes('ON', [LAPSED], [row], MONTH, [row])).toEqual([]);
  });

  test('does not open when only one row of the title lacks a polygon', async () => {
    const otherPart = buildTitleRow('ON', '2', { cellIndex: 2 });

    expect(await listOpenedCellIndexes('ON', [LAPSED], [UNLOCATED, otherPart])).toEqual([]);
  });

  test('does not open beside a known title that loses its polygon', async () => {
    const neighbour = buildTitleRow('ON', '2', { cellIndex: 2 });

    expect(await listOpenedCellIndexes('ON', [LAPSED, neighbour], [UNLOCATED])).toEqual([]);
  });

  test("does not open when the title's own holder later ends a claim early", async () => {
    const converted = buildTitleRow('ON', '3', OTHER_HOLDER);
    const nights = [[converted], [converted, UNLOCATED], MONTH, [UNLOCATED]];

    expect(await listOpenedCellIndexes('ON', ...nights)).toEqual([]);
  });

  test('opens outside the polygon once that is published', async () => {
    expect(await listOpenedCellIndexes('ON', [LAPSED], [UNLOCATED], [LOCATED])).toEqual([1]);
  });

  test('opens when the title leaves the registry', async () => {
    expect(await listOpenedCellIndexes('ON', [LAPSED], [UNLOCATED], [])).toEqual([0, 1]);
  });

  test('is shown without a reopening time', async () => {
    const registry = await importNights('ON', [LAPSED], [UNLOCATED]);

    expect(await getRecentLapse(registry, 0)).toMatchObject({ tenureId: '1', reopening: null });
  });

  test('is still shown as lapsed a month after a reduction', async () => {
    const registry = await importNights(
      'ON',
      [LAPSED],
      [buildTitleRow('ON', '1'), UNLOCATED],
      MONTH,
    );

    expect(await getRecentLapse(registry, 1)).toMatchObject({ tenureId: '1' });
  });
});

describe('ground that an unlocated title cannot hold opens', () => {
  test('when it lapses long after the title appeared', async () => {
    const nights = [[LAPSED], [LAPSED, UNLOCATED], MONTH, [UNLOCATED]];

    expect(await listOpenedCellIndexes('ON', ...nights)).toEqual([0, 1]);
  });

  test('when the title was issued long before the first import', async () => {
    expect(await listOpenedCellIndexes('ON', [LAPSED, UNLOCATED], [UNLOCATED])).toEqual([0, 1]);
  });

  test("when it is far from the title's known positions", async () => {
    const distant = collapsePolygon(buildTitleRow('ON', '2', { cellIndex: 200 }));

    expect(await listOpenedCellIndexes('ON', [LAPSED], [distant])).toEqual([0, 1]);
  });

  test('when it is of another right', async () => {
    const placer = { ...buildTitleRow('BC', '600002', { TENURE_TYPE_CODE: 'P' }), geometry: null };

    expect(await listOpenedCellIndexes('BC', [buildTitleRow('BC', '600001')], [placer])).toEqual([
      0,
    ]);
  });
});

describe('an unlocated title', () => {
  test('holds what remains of its polygon without a stray position', async () => {
    const row = withRing(LOCATED, (ring) => [...ring.slice(0, -1), [0, 0], ring[0]]);

    const { backend } = await importNights('ON', [row]);

    expect(await findClaimRecord(backend.database, 'ON', '2')).toMatchObject({
      cellKeys: [getTestCellKey('ON', 0)],
    });
  });

  test('that returns holds its former polygon', async () => {
    const { backend } = await importNights('ON', [LOCATED], [], [UNLOCATED]);

    expect(await findClaimRecord(backend.database, 'ON', '2')).toMatchObject({ removedAt: null });
  });

  test('is named in a mail to the operator', async () => {
    const { backend } = await importNights('ON', [UNLOCATED]);
    backend.settings.operatorEmail = 'operator@example.com';

    await reportUnlocatedTitles(backend);

    expect(backend.sentMail).toMatchObject([{ text: expect.stringContaining('polygon (1): 2.') }]);
  });
});

describe('resolve-title', () => {
  function resolveTitle(backend, ...options) {
    const program = new Command().exitOverride().configureOutput({ writeErr() {} });
    registerImportCommands(program, backend);
    const log = vi.spyOn(console, 'log').mockImplementation(() => {});
    onTestFinished(() => log.mockRestore());
    const commandArguments = ['resolve-title', '--province', 'ON', '--tenure-id', '2', ...options];
    return program.parseAsync(commandArguments, { from: 'user' });
  }

  test.each([
    [['--bounds', '-81.33125,48.5,-81.325,48.50417'], [1]],
    [['--dismiss'], [0, 1]],
  ])('with %j lets the next import open the cells %j', async (options, expectedIndexes) => {
    const registry = await importNights('ON', [LAPSED], [UNLOCATED]);

    await resolveTitle(registry.backend, ...options);
    await registry.importNight();

    const cells = await registry.listOpenedCells();
    expect(cells.map((cell) => cell.cellIndex)).toEqual(expectedIndexes);
  });

  test('refuses a title that has a polygon', async () => {
    const { backend } = await importNights('ON', [LOCATED]);

    await expect(resolveTitle(backend, '--dismiss')).rejects.toThrow('received 2');
  });

  test.each([
    [[], '--bounds or --dismiss is required'],
    [['--bounds', '-81.32,48.5,-81.33,48.51'], 'WEST,SOUTH,EAST,NORTH'],
    [['--bounds', '48.5,-81.33,48.51,-81.32'], 'must be in ON'],
  ])('refuses %j', async (options, expectedMessage) => {
    await expect(resolveTitle({}, ...options)).rejects.toThrow(expectedMessage);
  });
});
