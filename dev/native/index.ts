import { App } from '@mining-claims/app/src/App';
import { createNativeServices } from '@mining-claims/app/src/platform/native/create-native-services';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { createDevClock } from '../stand-ins/dev-clock';
import { createFakePurchaseGateway } from '../stand-ins/fake-purchase-gateway';

const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? '';
const clock = createDevClock(apiUrl);
const services = {
  ...createNativeServices({ apiUrl, mapboxToken: process.env.EXPO_PUBLIC_MAPBOX_TOKEN }),
  clock,
  purchaseGateway: createFakePurchaseGateway(clock),
};

registerRootComponent(() => createElement(App, { services }));
