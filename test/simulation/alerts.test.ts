import { addDays } from '@mining-claims/core/time/calendar-date';
import { deliverAlerts } from '@mining-claims/server/alerts/deliver-alerts';
import { recordReminders } from '@mining-claims/server/alerts/record-reminders';
import { importTenure } from '@mining-claims/server/import/tenure/import-tenure';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { createRandom } from '../../dev/sample-data/random';
import { buildAreaPoints } from '../support/area-points';
import { buildTitleRow, createTenureRegistry, getTestCellKey } from '../support/tenure-registry';
import { createWatcher } from '../support/watcher';
import { createAlertModel } from './alert-model';
import { createRegistryModel } from './registry-model';

const NIGHT_COUNT = 400;
const CLAIM_SOURCE = { id: 'ns-claims' };

function toRegistryRow({ tenureId, cellIndex, cellCount, expiresAt, isRenewalPending }) {
  return buildTitleRow('NS', tenureId, {
    cellIndex,
    cellCount,
    EXPIRY_DATE: Date.parse(expiresAt),
    MINERAL_TENURE_STATUS_CODE: isRenewalPending ? 'APPL_RNWL' : 'GOOD_STAND',
  });
}

/** Runs `job` as a worker that dies at the commit of any transaction that fires `triggerEvent`. */
async function runWithCrash(database, triggerEvent, condition, job) {
  await sql
    .raw(
      `create function crash() returns trigger language plpgsql as 'begin raise ''crash''; end';
      create constraint trigger crash after ${triggerEvent} initially deferred
        for each row when (${condition}) execute function crash()`,
    )
    .execute(database);
  await job().catch((error) => expect(error.message).toBe('crash'));
  await sql`drop function crash cascade`.execute(database);
}

const SERVICE_FAULTS = ['truncated-body', 'http-error', 'wrong-count'];
const IMPORT_FAULTS = ['missing-rows', ...SERVICE_FAULTS, 'crash'];

/** An ordinary night can drop over 5% of so few titles, which the row count guard would refuse. */
function importTitles(backend, importDate, options = {}) {
  return importTenure(backend, {
    province: 'NS',
    importDate,
    allowRowCountDecrease: true,
    ...options,
  });
}

async function importWithFault({ backend, registries, publish }, importDate, rows, fault) {
  publish(CLAIM_SOURCE.id, fault === 'missing-rows' ? rows.slice(rows.length / 2) : rows);
  if (SERVICE_FAULTS.includes(fault)) registries.injectFault(CLAIM_SOURCE, { kind: fault });
  const runImport = () =>
    importTitles(backend, importDate, { allowRowCountDecrease: fault !== 'missing-rows' });
  if (fault === 'crash')
    await runWithCrash(backend.database, 'update on layer_versions', 'true', runImport);
  else await runImport();
  registries.clearFaults();
}

/** Describes each stored alert as the model does. */
async function listStoredAlerts(database, users) {
  const { rows } = await sql`
    select id, user_id, created_at, content, tenure_ids, array(
      select unnest(cell_keys) from open_ground_events where alert_id = alerts.id order by 1
    ) as cell_keys
    from alerts
  `.execute(database);
  return rows.map(({ id, userId, createdAt, content, tenureIds, cellKeys }) => {
    const { name } = users.find((user) => user.watcher.userId === userId);
    const details = {
      reminder: [content.expiresAt, tenureIds],
      removal: [content.removedAt, content.heldShare, tenureIds],
      open_ground: [cellKeys.map((cellKey) => cellKey - getTestCellKey('NS', 0))],
      paused: [],
    }[content.kind];
    const text = [createdAt.toISOString().slice(0, 10), name, content.kind, ...details].join(' ');
    return { id, kind: content.kind, text };
  });
}

test(`records and sends exactly the model’s alerts over ${NIGHT_COUNT} nights`, async () => {
  const random = createRandom('alert simulation');
  const registry = await createTenureRegistry('NS');
  const { backend } = registry;
  const users = [
    { name: 'east', area: { cellIndex: 0, cellCount: 25 }, isPro: true },
    { name: 'west', area: { cellIndex: 15, cellCount: 30 }, isPro: true },
  ];
  for (const user of users) {
    user.watcher = await createWatcher(backend, 'NS');
    await user.watcher.watchArea({ points: buildAreaPoints('NS', user.area) });
  }
  const registryModel = createRegistryModel(random);
  const alertModel = createAlertModel(users);
  for (let count = 0; count < 30; count++) registryModel.stakeGround('2027-01-10');

  for (let night = 0; night < NIGHT_COUNT; night++) {
    const today = addDays('2027-01-10', night);
    backend.clock.setNow(`${today}T12:00:00Z`);
    const isPro = night % 150 < 120;
    if (isPro !== users[1].isPro)
      await users[1].watcher.setProExpiry(isPro ? '2030-01-01' : '2027-01-01');
    users[1].isPro = isPro;

    registryModel.advanceDay(today);
    const titles = registryModel.listTitles();
    const rows = titles.map(toRegistryRow);
    if (night > 0 && random.getBoolean(0.15)) {
      await importWithFault(registry, today, rows, random.pickItem(IMPORT_FAULTS));
    } else {
      registry.publish(CLAIM_SOURCE.id, rows);
      await importTitles(backend, today);
      alertModel.applyImport(today, titles);
    }

    for (const user of users.filter(({ isPro }) => isPro && random.getBoolean(0.5))) {
      const title = random.pickItem(alertModel.listHeldTitles());
      await user.watcher.watchClaim(title.tenureId);
      alertModel.addWatch(user, title);
    }

    if (random.getBoolean(0.1)) {
      await runWithCrash(backend.database, 'insert on alerts', 'true', () =>
        recordReminders(backend),
      );
    } else {
      await recordReminders(backend);
      if (random.getBoolean(0.1)) await recordReminders(backend);
      alertModel.applyDailyJob(today);
    }

    // This worker dies after sending, before it has stored that it did.
    if (night < NIGHT_COUNT - 1 && random.getBoolean(0.1))
      await runWithCrash(backend.database, 'update on alerts', 'new.notified_at is not null', () =>
        deliverAlerts(backend),
      );
    else await deliverAlerts(backend);
  }

  const alerts = await listStoredAlerts(backend.database, users);
  const sentCollapseIds = backend.pushSender.sentPushes.map((push) => push.collapseId);
  expect(alerts.map((alert) => alert.text).sort()).toEqual(alertModel.expectedAlerts.sort());
  expect(new Set(sentCollapseIds)).toEqual(new Set(alerts.map(({ id }) => `alert-${id}`)));
  // The run must have reached every kind of alert, and a repeated push.
  expect(new Set(alerts.map((alert) => alert.kind)).size).toBe(4);
  expect(sentCollapseIds.length).toBeGreaterThan(alerts.length);
}, 600_000);
