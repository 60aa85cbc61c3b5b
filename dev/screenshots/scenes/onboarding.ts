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
];
