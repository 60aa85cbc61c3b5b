import type { ReactNode } from 'react';

export const SyncEffects: () => ReactNode = () => null;
