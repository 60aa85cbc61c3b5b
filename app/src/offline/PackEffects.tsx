import type { ReactNode } from 'react';

export const PackEffects: () => ReactNode = () => null;
