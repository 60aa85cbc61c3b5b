import type { ExpressionSpecification } from '@mapbox/mapbox-gl-style-spec';
import { EXPIRING_SOON_DAYS, EXPIRING_YEAR_DAYS } from '@mining-claims/core/claims/claim-status';
import { MAX_OVERVIEW_ZOOM } from '@mining-claims/core/tiles/tile-properties';
import { toEpochDay, type CalendarDate } from '@mining-claims/core/time/calendar-date';
import type { MapLayer } from '../../platform/map-view';
import { CLAIM_COLORS } from '../../ui/claim-colors';
import { CLOSED_TENURE_COLOR, getImageName } from '../symbol-shapes';
import { BASE_COLORS } from './colors';
import type { StyleContext } from './style-context';

const CASING_MIN_ZOOM = 10;
const LABEL_MIN_ZOOM = 13;
const IS_STAKED: ExpressionSpecification = [
  'match',
  ['get', 'kind'],
  ['claim', 'application'],
  true,
  false,
];

/** `getClaimStatus` as an expression over `TenureTileProperties`, so that cached tiles stay right as days pass. */
function buildStatusExpression(today: CalendarDate): ExpressionSpecification {
  const daysLeft = ['-', ['get', 'expiryDay'], toEpochDay(today)];
  return [
    'case',
    ['==', ['get', 'kind'], 'application'],
    'pending',
    ['!', ['has', 'expiryDay']],
    'active',
    [
      'step',
      daysLeft,
      'expired',
      0,
      'expiring_90',
      EXPIRING_SOON_DAYS + 1,
      'expiring_year',
      EXPIRING_YEAR_DAYS + 1,
      'active',
    ],
  ];
}

/** Claims in their expiry colours; leases, patents and licences hatched as closed ground. */
export function buildTenureLayers({
  from,
  opacity,
  scheme,
  isOverImagery,
  today,
  tenureRights,
}: StyleContext): MapLayer[] {
  const id = from.source;
  const status = buildStatusExpression(today);
  const color: ExpressionSpecification = [
    'match',
    status,
    ...Object.entries(CLAIM_COLORS).flat(),
    CLAIM_COLORS.active,
  ];
  const hasRight: ExpressionSpecification = [
    'match',
    ['get', 'right'],
    [...tenureRights],
    true,
    false,
  ];
  const isClosed: ExpressionSpecification = ['all', hasRight, ['!', IS_STAKED]];
  const hasStatus = (...statuses: string[]): ExpressionSpecification => [
    'all',
    hasRight,
    IS_STAKED,
    ['match', status, statuses, true, false],
  ];
  // In an overview the outline is what keeps a one-pixel claim visible.
  const width: ExpressionSpecification = [
    'interpolate',
    ['linear'],
    ['zoom'],
    3,
    1.2,
    MAX_OVERVIEW_ZOOM,
    0.6,
    10,
    0.7,
    13,
    1.8,
  ];
  const outline = { 'line-color': color, 'line-width': width, 'line-opacity': opacity };
  const dashedOutline = { ...outline, 'line-dasharray': [3, 1.5] };
  const casing: MapLayer = {
    ...from,
    id: `${id}-casing`,
    type: 'line',
    minzoom: CASING_MIN_ZOOM,
    filter: hasRight,
    paint: {
      'line-color': BASE_COLORS.light.halo,
      'line-width': ['interpolate', ['linear'], ['zoom'], CASING_MIN_ZOOM, 1.6, 13, 4],
      'line-opacity': 0.7 * opacity,
    },
  };
  return [
    ...(isOverImagery ? [casing] : []),
    {
      ...from,
      id: `${id}-hatch`,
      type: 'fill',
      filter: isClosed,
      paint: {
        'fill-pattern': getImageName('hatch', CLOSED_TENURE_COLOR),
        'fill-opacity': opacity,
      },
    },
    {
      ...from,
      id: `${id}-hatch-outline`,
      type: 'line',
      filter: isClosed,
      paint: { ...outline, 'line-color': CLOSED_TENURE_COLOR },
    },
    {
      ...from,
      id: `${id}-fill`,
      type: 'fill',
      filter: ['all', hasRight, IS_STAKED],
      paint: {
        'fill-color': color,
        'fill-opacity': [
          'interpolate',
          ['linear'],
          ['zoom'],
          5,
          0.9 * opacity,
          MAX_OVERVIEW_ZOOM,
          0.55 * opacity,
          10,
          0.3 * opacity,
        ],
      },
    },
    {
      ...from,
      id: `${id}-expired`,
      type: 'line',
      filter: hasStatus('expired'),
      paint: dashedOutline,
    },
    {
      ...from,
      id: `${id}-pending`,
      type: 'line',
      filter: hasStatus('pending'),
      paint: dashedOutline,
    },
    {
      ...from,
      id: `${id}-outline`,
      type: 'line',
      filter: hasStatus('active', 'expiring_year', 'expiring_90'),
      // On a shared edge, the sooner date is on top.
      layout: {
        'line-join': 'round',
        'line-sort-key': ['-', 0, ['coalesce', ['get', 'expiryDay'], 1e6]],
      },
      paint: outline,
    },
    {
      ...from,
      id: `${id}-label`,
      type: 'symbol',
      minzoom: LABEL_MIN_ZOOM,
      filter: ['all', hasRight, ['has', 'id']],
      layout: { 'text-field': ['get', 'id'], 'text-size': 11, 'text-padding': 8 },
      paint: {
        'text-color': BASE_COLORS[scheme].label,
        'text-halo-color': BASE_COLORS[scheme].halo,
        'text-halo-width': 1.2,
        'text-opacity': opacity,
      },
    },
  ];
}
