/** The commodity that each chemical symbol stands for. */
const NAMES_BY_SYMBOL: Record<string, string> = {
  Ag: 'Silver',
  Al: 'Aluminum',
  As: 'Arsenic',
  Au: 'Gold',
  Ba: 'Barite',
  Be: 'Beryllium',
  Bi: 'Bismuth',
  C: 'Carbon',
  Cd: 'Cadmium',
  Co: 'Cobalt',
  Cr: 'Chromium',
  Cs: 'Cesium',
  Cu: 'Copper',
  F: 'Fluorite',
  Fe: 'Iron',
  Ga: 'Gallium',
  Ge: 'Germanium',
  Hg: 'Mercury',
  In: 'Indium',
  Li: 'Lithium',
  Mg: 'Magnesium',
  Mn: 'Manganese',
  Mo: 'Molybdenum',
  Nb: 'Niobium',
  Ni: 'Nickel',
  Pb: 'Lead',
  Pd: 'Palladium',
  Pt: 'Platinum',
  Rb: 'Rubidium',
  Sb: 'Antimony',
  Sc: 'Scandium',
  Se: 'Selenium',
  Si: 'Silica',
  Sn: 'Tin',
  Sr: 'Strontium',
  Ta: 'Tantalum',
  Te: 'Tellurium',
  Th: 'Thorium',
  Ti: 'Titanium',
  U: 'Uranium',
  V: 'Vanadium',
  W: 'Tungsten',
  Y: 'Yttrium',
  Zn: 'Zinc',
  Zr: 'Zirconium',
};

const RARE_EARTHS = 'Rare earths';
const PLATINUM_GROUP = 'Platinum group';

const SYNONYMS: Record<string, string[]> = {
  Aluminum: ['aluminium'],
  Barite: ['baryte', 'barium'],
  Cesium: ['caesium'],
  Clay: ['fireclay'],
  Diamond: ['diamonds'],
  Dolomite: ['dolostone'],
  Fluorite: ['fluorine', 'fluorspar'],
  Jade: ['jade/nephrite', 'nephrite'],
  [PLATINUM_GROUP]: ['pge', 'pgm', 'platinum group elements', 'platinum metals'],
  Potash: ['potash salts'],
  Pyrite: ['sulphur/pyrite'],
  [RARE_EARTHS]: [
    'ree',
    'rare earth elements',
    'cerium',
    'dysprosium',
    'erbium',
    'europium',
    'gadolinium',
    'holmium',
    'lanthanum',
    'lutetium',
    'neodymium',
    'praseodymium',
    'samarium',
    'terbium',
    'thulium',
    'ytterbium',
  ],
  Silica: ['silica sand', 'silica/quartz'],
};

const NAMES_BY_ALIAS = new Map([
  ...Object.entries(NAMES_BY_SYMBOL).map(([symbol, name]) => [symbol.toLowerCase(), name] as const),
  ...Object.entries(SYNONYMS).flatMap(([name, aliases]) =>
    aliases.map((alias) => [alias, name] as const),
  ),
]);

/** The choices of a commodity filter, from the most sought. Features can carry other names too. */
export const FILTER_COMMODITIES = [
  'Gold',
  'Silver',
  'Copper',
  'Zinc',
  'Lead',
  'Nickel',
  'Cobalt',
  'Platinum',
  'Lithium',
  RARE_EARTHS,
  'Molybdenum',
  'Tungsten',
  'Tin',
  'Antimony',
  'Uranium',
  'Iron',
  'Manganese',
  'Graphite',
  'Barite',
  'Coal',
] as const;

/** The categories of `COMMODITY_CLASSES`, in order of precedence. */
const COMMODITIES_BY_CATEGORY: Record<string, string[]> = {
  gold: ['Gold'],
  silver: ['Silver'],
  copper: ['Copper'],
  'lead-zinc': ['Lead', 'Zinc'],
  nickel: ['Nickel', 'Cobalt', 'Platinum', 'Palladium', PLATINUM_GROUP],
  'rare-metals': [
    'Antimony',
    'Beryllium',
    'Cesium',
    'Lithium',
    'Molybdenum',
    'Niobium',
    RARE_EARTHS,
    'Tantalum',
    'Tin',
    'Tungsten',
    'Uranium',
  ],
  iron: ['Iron', 'Magnetite', 'Manganese'],
};

/** `Au`, `GOLD` and `gold` are `Gold`. An end use in parentheses is dropped. Null for blank text. */
export function normalizeCommodity(text: string): string | null {
  const [commodity = ''] = text.split('(', 1);
  const alias = commodity.trim().replace(/\s+/g, ' ').toLowerCase();
  if (alias === '') return null;
  return NAMES_BY_ALIAS.get(alias) ?? alias.charAt(0).toUpperCase() + alias.slice(1);
}

/** Returns the distinct commodities of comma- or semicolon-separated lists, in their order. */
export function parseCommodities(...lists: (string | null)[]): string[] {
  const names = lists
    .join(',')
    // Some exports of Ontario's drill holes also put the delimiter between the words of this name.
    .replace(/platinum,group,elements/gi, PLATINUM_GROUP)
    .split(/[,;]/)
    .flatMap((text) => normalizeCommodity(text) ?? []);
  return [...new Set(names)];
}

/** Returns the legend category of a feature with the given main commodities. */
export function getCommodityCategory(mainCommodities: string[]): string {
  const entry = Object.entries(COMMODITIES_BY_CATEGORY).find(([, names]) =>
    names.some((name) => mainCommodities.includes(name)),
  );
  return entry?.[0] ?? 'other';
}
