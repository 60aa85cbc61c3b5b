import { randomUUID } from 'node:crypto';
import { getTileAt } from '@mining-claims/core/tiles/tile-coordinates';
import { WORK_RULES } from '@mining-claims/core/work-tracker/provinces/work-rules-by-province';
import { recordTenureAlerts } from '@mining-claims/server/alerts/record-tenure-alerts';
import { BUILD_STEPS } from '@mining-claims/server/import/import-province';
import { buildAreaPoints } from '../support/area-points';
import { createTestUser } from '../support/backend';
import { insertClaims, insertFeatures } from '../support/insert-records';
import { buildClaim, buildFeature, TEST_POINTS } from '../support/records';
import { buildNote, buildWorkEntry, insertSavedItems } from '../support/saved-items';

/** Stores and builds a little of everything. Returns a Pro user, and the values that routes find. */
export async function seedRoutes({ backend, server }) {
  const { lat, lon } = TEST_POINTS.ON;
  const claim = buildClaim({ expiresAt: '2027-01-11' });
  const feature = buildFeature();
  await insertClaims(backend, [claim]);
  await insertFeatures(backend, [feature]);
  for (const build of Object.values(BUILD_STEPS)) await build(backend, 'ON');
  const night = { province: 'ON', importDate: '2027-01-10', now: backend.clock.getNow() };
  await backend.database
    .transaction()
    .execute((transaction) => recordTenureAlerts(transaction, night));

  const { userId, headers, session } = await createTestUser(backend, { isPro: true });
  const note = buildNote({ photoIds: [randomUUID()] });
  const workEntry = buildWorkEntry({ photoIds: note.photoIds });
  await insertSavedItems(backend, userId, [note, workEntry]);
  const { files } = (await server.inject('/provinces/ON/pack')).json();
  const tile = getTileAt([lon, lat], 10);

  const knownValues = {
    province: ['ON', 'ON', 'ON', 'ON', 'NS', 'BC'],
    tenureId: [claim.tenureId],
    name: [claim.holder],
    holder: [claim.holder],
    holderName: [claim.holder],
    cellKey: claim.cellKeys,
    cellKeys: [claim.cellKeys],
    layerId: ['claims', 'occurrences', 'heatmap', 'staking-grid', 'available-ground'],
    featureId: [feature.id],
    commodity: ['Gold'],
    q: ['Sample', claim.tenureId, 'Timmins', `${lat}, ${lon}`],
    lat: [lat, lat + 0.01],
    lon: [lon, lon + 0.01],
    radiusKm: [1, 50],
    bounds: [[lon - 0.01, lat - 0.01, lon + 0.01, lat + 0.01]],
    points: [buildAreaPoints('ON')],
    userId: [userId],
    itemId: [note.id, workEntry.id],
    photoId: note.photoIds,
    entryIds: [[workEntry.id]],
    worksheetId: WORK_RULES.ON.worksheets.map(({ id }) => id),
    id: [note.id, note.id, note.id, 1],
    areaWatchId: [note.id],
    cursor: [undefined],
    fileId: [files.tenure.id],
    version: ['0123456789ab'],
    z: [tile.z],
    x: [tile.x],
    y: [tile.y],
    extension: ['pbf', 'pbf', 'pbf', 'png'],
    email: ['prospector@example.com'],
    password: ['a long password'],
    code: ['123456'],
    token: ['ab'.repeat(32)],
    refreshToken: [session.refreshToken],
  };
  return { headers, knownValues };
}
