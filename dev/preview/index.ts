import '@expo/metro-runtime';
import { App } from '@mining-claims/app/src/App';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { createPreviewServices } from './src/create-preview-services';

void createPreviewServices().then((services) =>
  registerRootComponent(() => createElement(App, { services })),
);
