import type { ReactNode } from 'react';

export const SavedScreen: () => ReactNode = () => null;
