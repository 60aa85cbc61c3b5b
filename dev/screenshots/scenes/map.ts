import type { Scene } from '../scene';

const TIMMINS = { lat: 48.51, lon: -81.33 };
const FEATURED_CLAIM = { lat: 48.533, lon: -81.362 };

export const scenes: Scene[] = [
  {
    name: 'map',
    async run({ press, pressMap, moveMap, capture }) {
      await capture('map');
      await pressMap(FEATURED_CLAIM);
      await capture('claim');
      await press('Close');
      await press('Layers');
      await capture('layers');
      await press('Geology view');
      await press('Close');
      await moveMap(TIMMINS, 10);
      await capture('map-geology');
    },
  },
  {
    name: 'map-terrain',
    user: 'pro',
    async run({ press, capture }) {
      await press('Layers');
      await press('Satellite');
      await press('Close');
      await capture('map-satellite');
      await press('Layers');
      await press(/^Streets$/);
      await press(/^Terrain hillshade$/);
      await press(/^Contours$/);
      await press('Close');
      await press('3D view');
      await capture('map-3d');
    },
  },
  {
    name: 'map-overview',
    async run({ press, moveMap, capture }) {
      await moveMap({ lat: 49, lon: -84.5 }, 3.7);
      await capture('map-province');
      await moveMap(TIMMINS, 7.5);
      await capture('map-region');
      await press('Province: Ontario');
      await capture('province-switch');
      await press('British Columbia');
      await capture('map-british-columbia');
      await press('Province: British Columbia');
      await press('Nova Scotia');
      await capture('map-nova-scotia');
    },
  },
];
