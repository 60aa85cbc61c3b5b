import 'tsx/cjs';
import type { ExpoConfig } from 'expo/config';
import { baseConfig as appConfig } from '../../app/app.config';

const applicationId = `${appConfig.android?.package}.dev`;

// Its own identifiers let the development build sit beside the store's on one phone.
const config: ExpoConfig = {
  ...appConfig,
  name: 'Claims Map Dev',
  slug: 'mining-claims-map-dev',
  scheme: 'miningclaims-dev',
  ios: { ...appConfig.ios, bundleIdentifier: applicationId },
  android: { ...appConfig.android, package: applicationId },
};

export default config;
