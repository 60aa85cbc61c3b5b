import type { ReactNode } from 'react';

export const AlertsScreen: () => ReactNode = () => null;
