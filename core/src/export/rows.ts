import type { Claim, ClaimStatus } from '../claims/claim';
import { toUtm } from '../coordinates/utm';
import type { FeatureRecord } from '../features/feature';
import {
  getFeatureSubtitle,
  getFeatureTitle,
  listLabelledValues,
} from '../features/feature-display';
import { getBounds, getBoundsCentre } from '../geometry/bounds';
import { containsPoint, findNearestPoint } from '../geometry/nearest-point';
import { toPosition, type Geometry, type LatLon } from '../geometry/types';
import { findLayer } from '../layers/catalog';
import type { LayerDefinition } from '../layers/layer-definition';
import type { PlacedItem } from '../saved-items/saved-item';
import { roundDegrees } from './geometry';

export type ExportValues = Record<string, string | number | null>;

/** One record of an export, in any format. */
export interface ExportRow {
  name: string;
  description: string;
  /** A point on or inside `geometry`. */
  point: LatLon;
  geometry: Geometry;
  /** When the user made it, as an ISO instant. */
  createdAt: string | null;
  /** True for a claim, whose corners are GPX waypoints. */
  hasCorners: boolean;
  /** Keyed by column name. */
  attributes: ExportValues;
}

const STATUS_LABELS: Record<ClaimStatus, string> = {
  active: 'Active',
  expiring_year: 'Expires within a year',
  expiring_90: 'Expires within 90 days',
  expired: 'Past its date',
  removed: 'Left the registry',
  pending: 'Application pending',
};

function findLabelPoint(geometry: Geometry): LatLon {
  const centre = getBoundsCentre(getBounds(geometry));
  return containsPoint(geometry, centre) ? centre : findNearestPoint(centre, geometry);
}

export function convertSavedItem(item: PlacedItem): ExportRow {
  const isNote = item.kind === 'note';
  return {
    name: isNote ? item.title : item.label,
    description: isNote ? item.body : '',
    point: item.point,
    geometry: { type: 'Point', coordinates: toPosition(item.point) },
    createdAt: item.createdAt,
    hasCorners: false,
    attributes: {
      type: isNote ? 'Note' : 'Favourite',
      province: item.province,
      layer: item.record?.layerId ?? null,
      record_id: item.record?.featureId ?? null,
      ...(isNote && {
        accuracy_m: item.accuracyMetres === null ? null : Math.round(item.accuracyMetres),
        photo_count: item.photoIds.length,
      }),
      created: item.createdAt,
      updated: item.updatedAt,
    },
  };
}

export function convertClaim(claim: Claim): ExportRow {
  const status =
    STATUS_LABELS[claim.status] +
    (claim.status === 'expired' && claim.isHeld ? ', still held' : '');
  return {
    name: claim.tenureId,
    description: [claim.typeLabel, claim.name, claim.holder, status].filter(Boolean).join(' · '),
    point: findLabelPoint(claim.geometry),
    geometry: claim.geometry,
    createdAt: null,
    hasCorners: true,
    attributes: {
      type: claim.typeLabel,
      province: claim.province,
      record_id: claim.tenureId,
      holder: claim.holder,
      status,
      registry_status: claim.registryStatus,
      issue_date: claim.issuedAt,
      due_date: claim.expiresAt,
      area_ha: Number(claim.areaHectares.toFixed(2)),
      cells: claim.cellIds.join(' '),
      data_date: claim.lastSeenImport,
      source: findLayer(claim.province, 'claims')?.licence.attribution ?? null,
    },
  };
}

export function convertFeature(layer: LayerDefinition, feature: FeatureRecord): ExportRow {
  return {
    name: getFeatureTitle(layer, feature),
    description: getFeatureSubtitle(layer, feature),
    point: findLabelPoint(feature.geometry),
    geometry: feature.geometry,
    createdAt: null,
    hasCorners: false,
    attributes: {
      type: layer.featureLabel,
      province: feature.province,
      layer: layer.id,
      record_id: feature.id,
      // The prefix keeps a label such as "Name" apart from the fixed columns, in readers that ignore case.
      ...Object.fromEntries(
        listLabelledValues(layer, feature).map(({ label, value }) => [
          `field_${toColumnName(label)}`,
          value,
        ]),
      ),
      url: feature.recordUrl,
      source: layer.licence.attribution,
    },
  };
}

function toColumnName(label: string): string {
  return label.toLowerCase().replace(/[^a-z0-9]+/g, '_');
}

/** The position in degrees and in UTM, then the attributes. */
export function listRowValues({ point, attributes }: ExportRow): ExportValues {
  const { zone, band, easting, northing } = toUtm(point);
  return {
    latitude: roundDegrees(point.lat),
    longitude: roundDegrees(point.lon),
    utm_zone: `${zone}${band}`,
    utm_easting: Math.round(easting),
    utm_northing: Math.round(northing),
    ...attributes,
  };
}
