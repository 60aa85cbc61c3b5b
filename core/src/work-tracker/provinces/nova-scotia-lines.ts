import {
  defineCategories,
  defineCategory,
  type CategoryDefinition,
  type WorkCategory,
} from '../work-rules';

/** A numbered line of Form 10. */
export interface FormLine {
  label: string;
  categories: WorkCategory[];
}

function defineSingleLine(group: string, definition: CategoryDefinition): FormLine {
  return { label: definition[1], categories: [defineCategory(group, definition)] };
}

function defineItemisedLine(label: string, definitions: CategoryDefinition[]): FormLine {
  return { label, categories: defineCategories(label, definitions) };
}

function defineOverheadLine(id: string, label: string): FormLine {
  return { label, categories: [{ ...defineCategory('Overhead', [id, label]), isOverhead: true }] };
}

export const OTHER_WORK = defineCategory('Other', ['other', 'Other work']);

/** Lines 1 to 11. Unconfirmed: they follow the form of the 2004 regulations. */
export const WORK_LINES: FormLine[] = [
  defineSingleLine('Field work', ['prospecting', 'Prospecting', 'days']),
  defineSingleLine('Field work', ['mapping', 'Geological mapping', 'days']),
  defineSingleLine('Field work', ['trenching', 'Trenching, stripping, refilling', 'm²', 'm³']),
  defineSingleLine('Laboratory', ['assays', 'Assays and whole-rock analysis', 'samples']),
  defineSingleLine('Laboratory', ['laboratory', 'Other laboratory work', 'samples']),
  defineItemisedLine('Grid', [
    ['line-cutting', 'Line cutting', 'km'],
    ['picket-setting', 'Picket setting', 'km'],
    ['flagging', 'Flagging', 'km'],
  ]),
  defineItemisedLine('Airborne geophysics', [
    ['airborne-em', 'Airborne EM or VLF', 'km'],
    ['airborne-magnetic', 'Airborne magnetic or gradiometer', 'km'],
    ['airborne-radiometric', 'Airborne radiometric', 'km'],
    ['airborne-combined', 'Combined airborne survey', 'km'],
    ['airborne-other', 'Other airborne survey', 'km'],
  ]),
  defineItemisedLine('Ground geophysics', [
    ['ground-em', 'Ground EM or VLF', 'km'],
    ['seismic', 'Seismic', 'soundings'],
    ['ground-magnetic', 'Ground magnetic or telluric', 'km'],
    ['resistivity', 'IP or resistivity', 'km'],
    ['gravity', 'Gravity', 'km'],
    ['ground-other', 'Other ground survey', 'km'],
  ]),
  defineItemisedLine('Geochemistry', [
    ['water-samples', 'Water samples', 'samples'],
    ['sediment-samples', 'Sediment samples', 'samples'],
    ['rock-samples', 'Rock samples', 'samples'],
    ['core-samples', 'Core samples', 'samples'],
    ['chip-samples', 'Chip samples', 'samples'],
    ['soil-samples', 'Soil samples', 'samples'],
    ['overburden-samples', 'Overburden samples', 'samples'],
    ['gas-samples', 'Gas samples', 'samples'],
    ['biogeochemistry', 'Biogeochemistry', 'samples'],
    ['sample-collection', 'Sample collection', 'days'],
    ['geochemistry-other', 'Other geochemistry', 'samples'],
  ]),
  defineItemisedLine('Drilling', [
    ['diamond-drilling', 'Diamond drilling', 'm', 'holes'],
    ['percussion-drilling', 'Percussion drilling', 'm', 'holes'],
    ['rotary-drilling', 'Rotary drilling', 'm', 'holes'],
    ['auger-drilling', 'Auger drilling', 'm', 'holes'],
    ['reverse-circulation', 'Reverse circulation', 'm', 'holes'],
    ['core-logging', 'Logging and supervision', 'days'],
    ['hole-sealing', 'Sealing', 'holes'],
  ]),
  { label: OTHER_WORK.label, categories: [OTHER_WORK] },
];

/** Lines 12 to 18. */
export const OVERHEAD_LINES: FormLine[] = [
  defineOverheadLine('secretarial', 'Secretarial services'),
  defineOverheadLine('drafting', 'Drafting services'),
  defineOverheadLine('office', 'Office expenses'),
  defineOverheadLine('field-supplies', 'Field supplies'),
  defineOverheadLine('landowner-compensation', 'Landowner compensation'),
  defineOverheadLine('legal-fees', 'Legal fees'),
  defineOverheadLine('overhead-other', 'Other overhead'),
];
