import { act, screen, waitFor } from '@testing-library/react-native';
import { createPhone, fill, launchApp, loadNodeModule, press, startBackend } from './app-harness';
import { buildAreaPoints } from './area-points';
import { buildClaim, TEST_POINTS } from './records';

const { importTenure } = loadNodeModule('server/src/import/tenure/import-tenure.ts');
const { buildTiles } = loadNodeModule('server/src/tiles/build-tiles.ts');
const { recordReminders } = loadNodeModule('server/src/alerts/record-reminders.ts');
const { deliverAlerts } = loadNodeModule('server/src/alerts/deliver-alerts.ts');
const { listTenureSources } = loadNodeModule('server/src/sources/tenure/tenure-sources.ts');
const { startFakeRegistries } = loadNodeModule('dev/registries/fake-registries.ts');

const openRegistries = [];
afterEach(() => Promise.all(openRegistries.splice(0).map((registries) => registries.close())));

/** Builds an Ontario registry row. By default it is claim 612847, on two cells, due in 30 days. */
export function buildRow({ tenureId = '612847', dueDate = '2027-02-09', ...ground } = {}) {
  return {
    attributes: {
      TENURE_NUM: tenureId,
      ISSUE_DATE: '2025-02-09',
      CLAIM_DUE_: dueDate,
      HOLDER: '(100) Sample Minerals Ltd.',
    },
    geometry: buildClaim({ columnCount: 2, ...ground }).geometry,
  };
}

/** Distant claims, so that the removal of one stays within the import's row count guard. */
const OTHER_ROWS = Array.from({ length: 40 }, (_, index) =>
  buildRow({
    tenureId: `${index}`,
    dueDate: '2029-01-01',
    point: { lat: 49, lon: -82 - index / 50 },
  }),
);

/** Imports `rows` through the production import, and starts the app as a Pro user. */
export async function startAlertFlow(rows = [buildRow()], preparePhone?) {
  const backend = await startBackend();
  const registries = await startFakeRegistries();
  openRegistries.push(registries);
  const [claimSource, leaseSource] = listTenureSources('ON');
  registries.publish(leaseSource, []);

  /** Runs the night's import of `nextRows`, the reminders and the delivery. */
  async function runNight(nextRows) {
    registries.publish(claimSource, [...nextRows, ...OTHER_ROWS]);
    await importTenure(
      { ...backend, sourceAccess: registries.sourceAccess },
      { province: 'ON', importDate: backend.clock.getNow().toISOString().slice(0, 10) },
    );
    await recordReminders(backend);
    await deliverAlerts(backend);
  }

  await runNight(rows);
  await buildTiles(backend, 'ON');
  const phone = await createPhone(backend, { user: 'pro' });
  preparePhone?.(phone);
  await launchApp(phone);
  return { backend, phone, runNight, pushes: backend.pushSender.sentPushes };
}

export function waitForRegistrations(backend, expectedCount) {
  return waitFor(async () =>
    expect(
      await backend.database.selectFrom('pushRegistrations').select('id').execute(),
    ).toHaveLength(expectedCount),
  );
}

export function openClaim(phone) {
  return phone.map.press(TEST_POINTS.ON, { claims: [{ id: '612847' }] });
}

/** Watches claim 612847 from its sheet, and closes the sheet. */
export async function watchClaim(phone) {
  await openClaim(phone);
  await press('Watch');
  await screen.findByText(/^Watching claim 612847/);
  await press('Close');
}

export async function drawShape(phone, points) {
  await press('Alerts');
  await press('Watch an area');
  for (const point of points) {
    await phone.map.panTo(point, 12);
    await press('Add point');
  }
}

export const AREA_POINTS = buildAreaPoints('ON');

export function tapPush(phone, push) {
  return act(async () => phone.services.push.tapPush(JSON.parse(JSON.stringify(push.data))));
}

export async function startWatchingClaim() {
  const flow = await startAlertFlow();
  await watchClaim(flow.phone);
  await waitForRegistrations(flow.backend, 1);
  return flow;
}

export async function startWatchingArea(rows?) {
  const flow = await startAlertFlow(rows);
  await drawShape(flow.phone, AREA_POINTS);
  await press('Finish');
  await fill('Name', 'North Belt');
  await press('Watch this area');
  await screen.findByText('Watching North Belt.');
  await waitForRegistrations(flow.backend, 1);
  return flow;
}
