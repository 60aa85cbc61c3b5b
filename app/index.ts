import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from './src/App';
import { createNativeServices } from './src/platform/native/create-native-services';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL was not set when the app was built');

const services = createNativeServices({
  apiUrl,
  mapboxToken: process.env.EXPO_PUBLIC_MAPBOX_TOKEN,
});

registerRootComponent(() => createElement(App, { services }));
