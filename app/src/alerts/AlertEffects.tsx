import type { ReactNode } from 'react';

export const AlertEffects: () => ReactNode = () => null;
