import { NO_GOLD_RESULT_CLASS } from '@mining-claims/core/layers/legend-classes';
import type { DisplayValues, FeatureDescription } from './define-feature-source';
import { formatDecimal, toNumber, type RawAttributes } from './display-values';

export interface GoldResult {
  field: string;
  /** Zero below the detection limit. */
  goldPpb: number;
  displayValue: string;
}

interface GoldField {
  field: string;
  ppbPerUnit: number;
}

const GOLD_FIELD = /^(AU|GOLD)(PP[BM])?(?![A-Z])/;
/** Sample weights and detection limits, which share the prefix of the result. */
const AUXILIARY_FIELD = /(?<![A-Z])(WT|WGT|WEIGHT|DL|LOD|LIMIT|METHOD|FLAG)(?![A-Z])/;
const PPM_UNIT = /PPM|GPT|G\/T|G_T/;
const BELOW_DETECTION = /^(bdl|bd|nd|n\.d\.|<\s*dl)$/i;
const NOT_ANALYSED = /^(-+|n\/?a|ns|nss|i\.?s\.?|null|-999+(\.0+)?)$/i;
/** Fire assay and neutron activation measure all of the gold; an acid digestion may not. */
const METHODS_BY_PREFERENCE = [/_FA_|FIRE/, /_INAA?_/];

function rankMethod(field: string): number {
  const index = METHODS_BY_PREFERENCE.findIndex((pattern) => pattern.test(field));
  return index === -1 ? METHODS_BY_PREFERENCE.length : index;
}

function listGoldFields(attributes: RawAttributes, isPpbImplied: boolean): GoldField[] {
  return Object.keys(attributes)
    .filter((field) => GOLD_FIELD.test(field) && !AUXILIARY_FIELD.test(field))
    .filter((field) => isPpbImplied || field.includes('PPB') || PPM_UNIT.test(field))
    .sort((a, b) => rankMethod(a) - rankMethod(b))
    .map((field) => ({ field, ppbPerUnit: PPM_UNIT.test(field) ? 1000 : 1 }));
}

/** Reads thousands separators and decimal commas, as a spreadsheet saves them. */
function parseAmount(field: string, text: string): number {
  if (/^-?[1-9]\d{0,2},\d{3}$/.test(text))
    throw new Error(`${field} is "${text}": the comma may mark thousands or decimals`);
  const hasDecimalComma = /^-?(\d+|\d{1,3}(\.\d{3})+),\d+$/.test(text);
  const amount = toNumber(
    hasDecimalComma ? text.replaceAll('.', '').replace(',', '.') : text.replace(/,(?=\d{3})/g, ''),
  );
  if (amount === null) throw new Error(`${field} is "${text}", which is not a number`);
  return amount;
}

function parseGoldResult({ field, ppbPerUnit }: GoldField, text: string): GoldResult {
  if (BELOW_DETECTION.test(text)) return { field, goldPpb: 0, displayValue: 'Below detection' };
  const qualifier = /^[<>]/.exec(text)?.[0] ?? '';
  const goldPpb = parseAmount(field, text.slice(qualifier.length).replace(/\s/g, '')) * ppbPerUnit;
  if (goldPpb === 0) return { field, goldPpb: 0, displayValue: 'Below detection' };
  // A negative value is the detection limit with its sign changed.
  if (qualifier === '<' || goldPpb < 0)
    return { field, goldPpb: 0, displayValue: `<${formatDecimal(Math.abs(goldPpb))}` };
  return { field, goldPpb, displayValue: qualifier + formatDecimal(goldPpb) };
}

/**
 * Returns the sample's gold result, or null when it was not analysed for gold. A field name must
 * state its unit unless `isPpbImplied`. Throws when the row has no gold field at all.
 */
export function readGoldResult(attributes: RawAttributes, isPpbImplied = false): GoldResult | null {
  const goldFields = listGoldFields(attributes, isPpbImplied);
  if (goldFields.length === 0)
    throw new Error(
      `No gold field with a unit, such as AU_PPB or AU_PPM, is among: ${Object.keys(attributes).join(', ')}`,
    );
  for (const goldField of goldFields) {
    const text = String(attributes[goldField.field] ?? '');
    if (text !== '' && !NOT_ANALYSED.test(text)) return parseGoldResult(goldField, text);
  }
  return null;
}

/** `value` is gold in ppb here. The import replaces it and `category` once the survey is ranked. */
export function describeGoldSample(
  values: DisplayValues,
  result: GoldResult | null,
  survey: string,
): FeatureDescription {
  const sampleName = values.MASTER_ID ?? values.SAMPLE_ID ?? values['SAMPLE ID'] ?? values.SAMPLE;
  return {
    name: sampleName === undefined ? null : `Sample ${sampleName}`,
    category: NO_GOLD_RESULT_CLASS.category,
    importance: 0,
    value: result?.goldPpb ?? null,
    attributes: {
      ...(result && { [result.field]: null }),
      GOLD_PPB: result?.displayValue ?? null,
      SURVEY: survey.replace(/\s+/g, ' '),
    },
  };
}
