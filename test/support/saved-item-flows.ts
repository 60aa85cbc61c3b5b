import { screen, waitFor } from '@testing-library/react-native';
import {
  createPhone,
  fill,
  insertClaims,
  launchApp,
  loadNodeModule,
  press,
  startBackend,
} from './app-harness';
import { buildClaim, TEST_POINTS } from './records';

const { insertSavedItems } = loadNodeModule('test/support/saved-items.ts');
const { listItemsOfKind } = loadNodeModule('server/src/saved-items/saved-item-repository.ts');
const { buildTiles } = loadNodeModule('server/src/tiles/build-tiles.ts');

export const CLAIM_RECORD = { layerId: 'claims', featureId: '612847' };

export function listMarkers(phone) {
  return phone.map.props.content.sources['saved-items']?.data.features ?? [];
}

/** Starts the app with `items` on the server, and waits until they are on the phone. */
export async function launchWithItems(user, items = [], { hasClaim = false } = {}) {
  const backend = await startBackend();
  if (hasClaim) {
    await insertClaims(backend, [buildClaim()]);
    await buildTiles(backend, 'ON');
  }
  const phone = await createPhone(backend, { user });
  const userId = phone.session?.user.id;
  if (items.length > 0) await insertSavedItems(backend, userId, items);
  await launchApp(phone);
  if (items.length > 0) await waitFor(() => expect(listMarkers(phone)).toHaveLength(items.length));
  if (hasClaim) await screen.findByText(/^Claims updated/);
  return {
    backend,
    phone,
    listServerItems: (kind) => listItemsOfKind(backend.database, userId, kind),
  };
}

export function openClaim(phone) {
  return phone.map.press(TEST_POINTS.ON, { claims: [{ id: CLAIM_RECORD.featureId }] });
}

export async function restartApp(phone) {
  screen.unmount();
  await launchApp(phone);
}

export async function startNote(title, placement = 'At the crosshair') {
  await press('Saved');
  await press('New note');
  await press(placement);
  await fill('Title', title);
}

export async function saveNote() {
  await press('Save note');
  await screen.findByText('Note saved');
  await waitFor(() => expect(screen.queryByLabelText('Save note')).toBeNull());
  await press('Saved');
}
