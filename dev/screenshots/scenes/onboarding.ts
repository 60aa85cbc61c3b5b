import type { Scene } from '../scene';

export const scenes: Scene[] = [
  { name: 'province-picker', province: null, run: ({ capture }) => capture('province-picker') },
  {
    name: 'tools',
    async run({ press, capture }) {
      await press('Tools');
      await capture('tools');
    },
  },
  {
    name: 'screen-crash',
    async run({ page, press, capture }) {
      await press('Tools');
      await page.evaluate('delete window.standIns.location.getPermission');
      await press('Map');
      await page.getByText('This screen stopped working').waitFor();
      await capture('screen-crash');
    },
  },
];
