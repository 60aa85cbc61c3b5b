import type { ReactNode } from 'react';

export const AreaWatchOverlay: () => ReactNode = () => null;
