import { getCommodityCategory, parseCommodities } from '@mining-claims/core/features/commodities';
import {
  findNameField,
  matchCategory,
  type DisplayValues,
  type FeatureDescriber,
  type FeatureDescription,
} from './define-feature-source';
import { formatRounded, toNumber } from './display-values';
import { describeGoldSample, readGoldResult } from './gold-results';
import { classifyOccurrenceStatus, OCCURRENCE_IMPORTANCE } from './occurrence-status';

const GOLD_IMPORTANCE_BONUS = 0.05;
const AZIMUTH_FIELD =
  /^(AZIM|AZ$|BEARING|DIRECTION|DIR$|ICE_?DIR|FLOW_?DIR|TREND|ORIENT)|_AZIMUTH$/;

const WORKING_RULES: [string, RegExp][] = [
  ['shaft', /\b(shaft|raise|stope)/i],
  ['adit', /\b(adit|slope|decline|ramp|portal)/i],
  ['pit', /\b(pits?|trench(es)?|open cut|quarry)\b/i],
];

const SURFICIAL_RULES: [string, RegExp][] = [
  ['drumlin', /drumlin/i],
  ['glaciofluvial', /glacio-?fluvial|kame|esker|outwash|ice-contact/i],
  ['lake', /lacustrine/i],
  ['marine', /marine/i],
  ['alluvial', /alluvi|fluvial/i],
  ['organic', /organic|peat/i],
  ['colluvial', /colluvi|residuum|weathered/i],
  ['till', /\btill\b|morr?ain/i],
  ['bedrock', /rock/i],
];

export function describeOccurrence(
  status: string | undefined,
  mainCommodities: string[],
  otherCommodities: string[],
): FeatureDescription {
  const category = getCommodityCategory(mainCommodities);
  return {
    category,
    commodities: [...new Set([...mainCommodities, ...otherCommodities])],
    importance:
      OCCURRENCE_IMPORTANCE[classifyOccurrenceStatus(status)] +
      (category === 'gold' ? GOLD_IMPORTANCE_BONUS : 0),
  };
}

export function classifyWorking(text: string | undefined): string {
  return matchCategory(text, WORKING_RULES);
}

export function classifySurficialUnit(text: string | undefined): string {
  return matchCategory(text, SURFICIAL_RULES);
}

/** All values as one text, to classify a feature whose field names are not known. */
export function joinValues(values: DisplayValues): string {
  return Object.values(values).join(' ');
}

export function findCommodities(values: DisplayValues): string[] {
  const fields = Object.keys(values).filter((field) => field.includes('COMMOD'));
  return parseCommodities(...fields.map((field) => values[field] ?? null));
}

export const describeFoldAxis: FeatureDescriber = (values) => ({
  category: matchCategory(joinValues(values), [
    ['anticline', /anticl|antiform/i],
    ['syncline', /syncl|synform/i],
  ]),
});

export const describeWater: FeatureDescriber = (values, { geometry }) => ({
  category: geometry?.type.endsWith('Polygon') ? 'waterbody' : 'stream',
  importance: findNameField(values) ? 0.6 : 0.3,
});

/** An indicator without a recognisable azimuth field keeps its position and has no `value`. */
export function describeIceFlow(values: DisplayValues, indicator?: string): FeatureDescription {
  const field = Object.keys(values).find((key) => AZIMUTH_FIELD.test(key));
  const degrees =
    field === undefined ? null : toNumber(values[field]?.replace(',', '.').replace('°', ''));
  const azimuth = degrees !== null && degrees >= 0 && degrees <= 360 ? degrees % 360 : null;
  return {
    name: null,
    value: azimuth,
    attributes: {
      ...(field !== undefined && { [field]: null }),
      AZIMUTH: formatRounded(azimuth),
      INDICATOR: indicator ?? values.INDICATOR ?? null,
    },
  };
}

/** An operator's table of samples. Its optional `SURVEY` column separates the rankings. */
export const describeOperatorSample: FeatureDescriber = (values, row) =>
  describeGoldSample(values, readGoldResult(row.attributes), values.SURVEY ?? 'Unnamed survey');
