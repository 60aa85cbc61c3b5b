import type { TenureRight } from '@mining-claims/core/claims/claim';
import type { CalendarDate } from '@mining-claims/core/time/calendar-date';
import type { ColorScheme } from '../../ui/theme';

/** What the style of one catalog layer depends on, besides its definition. */
export interface StyleContext {
  /** Spread into each style layer. A GeoJSON or raster source has no `source-layer`. */
  from: { source: string; 'source-layer'?: string };
  /** The user's setting, from 0 to 1. It multiplies the designed opacity. */
  opacity: number;
  scheme: ColorScheme;
  /** True over satellite imagery, where a coloured outline needs a casing to stand out. */
  isOverImagery?: boolean;
  today: CalendarDate;
  tenureRights: readonly TenureRight[];
}
