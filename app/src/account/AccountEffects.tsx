import type { ReactNode } from 'react';

export const AccountEffects: () => ReactNode = () => null;
