import { screen } from '@testing-library/react-native';
import {
  createPhone,
  insertClaims,
  insertFeatures,
  launchApp,
  loadNodeModule,
  startBackend,
} from './app-harness';
import { buildClaim } from './records';

const { buildTiles } = loadNodeModule('server/src/tiles/build-tiles.ts');

/** Launches the app on the map of a province whose tiles hold `claims` and `features`. */
export async function launchWithData({
  claims = [buildClaim()],
  features = [],
  province = 'ON',
  user = null,
  prepare = async () => {},
} = {}) {
  const backend = await startBackend();
  await insertClaims(backend, claims);
  if (features.length > 0) await insertFeatures(backend, features);
  await prepare(backend);
  await buildTiles(backend, province);
  const phone = await createPhone(backend, { province, user });
  await launchApp(phone);
  await screen.findByText(/^Claims updated/);
  return { backend, phone, map: phone.map };
}
