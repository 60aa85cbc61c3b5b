import { createHash } from 'node:crypto';
import { DEFAULT_CATEGORY } from '@mining-claims/core/layers/define-layer';
import type { CalendarDate } from '@mining-claims/core/time/calendar-date';
import type { FeatureRow, FeatureSource, SourceDefinition, SourceRow } from '../source-definition';
import { toDisplayValues, toTitleCase } from './display-values';

export type DisplayValues = Partial<Record<string, string>>;

export interface FeatureDescription extends Partial<
  Pick<FeatureRow, 'category' | 'commodities' | 'importance' | 'value'>
> {
  /** When absent, the name comes from the row's name field, which then leaves the attributes. */
  name?: string | null;
  recordUrl?: string | null;
  /** Replaces or adds display values. Null removes one. */
  attributes?: Record<string, string | null>;
}

/** Returns null for a row that the layer leaves out. Throws for a row that cannot be read. */
export type FeatureDescriber = (
  values: DisplayValues,
  row: SourceRow,
  importDate: CalendarDate,
) => FeatureDescription | null;

export interface FeatureSourceOptions
  extends
    Pick<SourceDefinition, 'id' | 'layerId' | 'location'>,
    Partial<Pick<SourceDefinition, 'requiredFields' | 'needsPermission' | 'isConfirmed'>> {
  /** The publisher's identifier. A row without it is identified by a hash of its content. */
  idField?: string;
  /** Keeps apart the identifiers of a layer's several sources. */
  idPrefix?: string;
  describeFeature?: FeatureDescriber;
}

const DEFAULT_IMPORTANCE = 0.5;
const HASH_LENGTH = 20;
/** A longer identifier, once URL-encoded, could exceed the router's limit for a path parameter. */
const MAX_ID_LENGTH = 80;
const PREFERRED_NAME_FIELDS = ['OFFICIAL_NAME', 'NAME'];
const NAME_FIELD = /(^|_|RIV)NAME(_?(1|E|EN|ENG|LABEL))?$/;
const NON_FEATURE_NAME_FIELD =
  /COMPANY|COUNTY|TOWNSHIP|TWP|DISTRICT|OWNER|FILE|SOURCE|FRENCH|AUTHOR/;

/** Returns the field that most likely names the feature. */
export function findNameField(values: DisplayValues): string | undefined {
  const fields = Object.keys(values).filter(
    (field) => NAME_FIELD.test(field) && !NON_FEATURE_NAME_FIELD.test(field),
  );
  return PREFERRED_NAME_FIELDS.find((field) => fields.includes(field)) ?? fields[0];
}

/** Returns the first category whose pattern matches `text`, or else `other`. */
export function matchCategory(text: string | undefined, rules: [string, RegExp][]): string {
  return rules.find(([, pattern]) => pattern.test(text ?? ''))?.[0] ?? 'other';
}

function hashToFeatureId(text: string): string {
  return createHash('sha1').update(text).digest('hex').slice(0, HASH_LENGTH);
}

function getFeatureId(
  { id: sourceId, idField, idPrefix = '' }: FeatureSourceOptions,
  values: DisplayValues,
  row: SourceRow,
): string {
  const publisherId = idField && values[idField];
  if (!publisherId) {
    const sortedValues = Object.keys(values)
      .sort()
      .map((field) => [field, values[field]]);
    return hashToFeatureId(JSON.stringify([sourceId, sortedValues, row.geometry]));
  }
  const featureId = idPrefix + publisherId;
  return encodeURIComponent(featureId).length > MAX_ID_LENGTH
    ? hashToFeatureId(featureId)
    : featureId;
}

function applyOverrides(
  values: Record<string, string>,
  overrides: Record<string, string | null>,
): Record<string, string> {
  const entries = Object.entries({ ...values, ...overrides });
  return Object.fromEntries(
    entries.filter((entry): entry is [string, string] => entry[1] !== null),
  );
}

export function defineFeatureSource(options: FeatureSourceOptions): FeatureSource {
  const { id, layerId, location, describeFeature } = options;
  return {
    id,
    layerId,
    location,
    requiredFields: options.requiredFields ?? [],
    needsPermission: options.needsPermission ?? false,
    isConfirmed: options.isConfirmed ?? false,
    parseRow(row, importDate) {
      const values = toDisplayValues(row.attributes);
      const description = describeFeature ? describeFeature(values, row, importDate) : {};
      if (description === null) return null;
      if (!row.geometry) throw new Error('The row has no readable geometry');
      const nameField = description.name === undefined ? findNameField(values) : undefined;
      const { name = nameField && toTitleCase(values[nameField]), recordUrl } = description;
      return {
        id: getFeatureId(options, values, row),
        name: name?.replace(/\s+/g, ' ') ?? null,
        category: description.category ?? DEFAULT_CATEGORY,
        commodities: description.commodities ?? [],
        importance: description.importance ?? DEFAULT_IMPORTANCE,
        value: description.value ?? null,
        attributes: applyOverrides(values, {
          ...(nameField && { [nameField]: null }),
          ...description.attributes,
        }),
        // The app opens this link, and a source's text could name any scheme.
        recordUrl: recordUrl && /^https?:\/\//i.test(recordUrl) ? recordUrl : null,
        geometry: row.geometry,
      };
    },
  };
}
