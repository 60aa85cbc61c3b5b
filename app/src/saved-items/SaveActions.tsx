import type { ReactNode } from 'react';
import type { SaveSubject } from './save-subject';

/** The Favourite and Note ActionTiles of a record. */
export const SaveActions: (props: { subject: SaveSubject }) => ReactNode = () => null;
