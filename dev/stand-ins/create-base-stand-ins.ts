import type { PlatformServices } from '@mining-claims/app/src/platform/platform-services';
import type { Clock } from '@mining-claims/core/time/clock';
import { createFakeCalendar, type FakeCalendar } from './fake-calendar';
import { createFakeConnectivity, type FakeConnectivity } from './fake-connectivity';
import { createFakeLocation, type FakeLocation } from './fake-location';
import { createFakeOfflineMaps, type FakeOfflineMaps } from './fake-offline-maps';
import { createFakePurchaseGateway, type FakePurchaseGateway } from './fake-purchase-gateway';
import { createFakePush, type FakePush } from './fake-push';

/** The stand-ins that the browser preview and the tests share. */
export interface BaseStandIns extends Pick<PlatformServices, 'apiUrl' | 'clock' | 'fetch'> {
  connectivity: FakeConnectivity;
  location: FakeLocation;
  purchaseGateway: FakePurchaseGateway;
  push: FakePush;
  calendar: FakeCalendar;
  offlineMaps: FakeOfflineMaps;
}

export function createBaseStandIns(
  apiUrl: string,
  clock: Clock,
  sendRequest: PlatformServices['fetch'],
): BaseStandIns {
  const connectivity = createFakeConnectivity();
  return {
    apiUrl,
    clock,
    connectivity,
    fetch: (url, init) =>
      connectivity.state.isOnline
        ? sendRequest(url, init)
        : Promise.reject(new TypeError('Network request failed')),
    location: createFakeLocation(),
    purchaseGateway: createFakePurchaseGateway(clock),
    push: createFakePush(),
    calendar: createFakeCalendar(),
    offlineMaps: createFakeOfflineMaps(),
  };
}
