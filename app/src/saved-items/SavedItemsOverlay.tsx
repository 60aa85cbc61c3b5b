import type { ReactNode } from 'react';

export const SavedItemsOverlay: () => ReactNode = () => null;
