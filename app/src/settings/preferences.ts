import { COORDINATE_FORMATS } from '@mining-claims/core/coordinates/format-coordinate';
import { UNIT_SYSTEMS } from '@mining-claims/core/text/format-measure';
import { z } from 'zod';
import { createPersistedAtom } from '../state/persisted-atom';

export const unitsAtom = createPersistedAtom('units', z.enum(UNIT_SYSTEMS), 'metric');

export const coordinateFormatAtom = createPersistedAtom(
  'coordinate-format',
  z.enum(COORDINATE_FORMATS),
  'utm',
);
