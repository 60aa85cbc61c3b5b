import { listMissingGroundLayers } from '@mining-claims/core/ground/restrictions';
import { fireEvent, screen } from '@testing-library/react-native';
import {
  createPhone,
  insertClaims,
  insertFeatures,
  launchApp,
  loadNodeModule,
  markLayerLoaded,
  press,
  startBackend,
} from './app-harness';
import { buildClaim, buildFeature } from './records';

export async function buildPack(backend) {
  await loadNodeModule('server/src/search/build-search-index.ts').buildSearchIndex(backend, 'ON');
  await loadNodeModule('server/src/packs/build-packs.ts').buildPacks(backend, 'ON');
}

export async function createProPhone() {
  const backend = await startBackend();
  for (const { id } of listMissingGroundLayers('ON', ['mineral'], []))
    await markLayerLoaded(backend, 'ON', id);
  await insertClaims(backend, [buildClaim()]);
  await insertFeatures(backend, [
    buildFeature(),
    buildFeature({ layerId: 'drill-holes', id: 'DH1', name: 'Hole 1' }),
  ]);
  await buildPack(backend);
  return { backend, phone: await createPhone(backend, { user: 'pro' }) };
}

/** Passes each API request through `intercept`, which may replace it. */
export function interceptRequests(phone, intercept) {
  const { fetch } = phone.services;
  phone.services.fetch = (url, init) => intercept(url, () => fetch(url, init));
}

export async function openPacksScreen() {
  await press(/^Tools(, tab.*)?$/);
  await press(/^Offline packs/);
}

export async function restartApp(phone, { isOnline }) {
  screen.unmount();
  await phone.setOnline(isOnline);
  await launchApp(phone);
}

export async function createPhoneWithPack() {
  const { backend, phone } = await createProPhone();
  await launchApp(phone);
  await openPacksScreen();
  await press(/^Download Ontario/);
  await screen.findByText('Ready offline');
  return { backend, phone };
}

export async function searchFor(text) {
  await press(/^Search(, tab.*)?$/);
  fireEvent.changeText(await screen.findByPlaceholderText('Claim, place or coordinates'), text);
}
