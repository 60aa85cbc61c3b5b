import type { LegendClass } from './layer-definition';

// In every list the last class is the fallback. No colour is near a claim colour.

/** `getCommodityCategory` assigns these categories. */
export const COMMODITY_CLASSES: LegendClass[] = [
  { category: 'gold', label: 'Gold', color: '#FFDD33' },
  { category: 'silver', label: 'Silver', color: '#C5D0DC' },
  { category: 'copper', label: 'Copper', color: '#C2622D' },
  { category: 'lead-zinc', label: 'Lead and zinc', color: '#3D86E0' },
  { category: 'nickel', label: 'Nickel, cobalt and platinum', color: '#62B13C' },
  { category: 'rare-metals', label: 'Lithium, tungsten and other rare metals', color: '#E58AD4' },
  { category: 'iron', label: 'Iron and manganese', color: '#8A5A44' },
  { category: 'other', label: 'Other commodities', color: '#B5A98F' },
];

export const MINE_CLASSES: LegendClass[] = [
  { category: 'producer', label: 'Producing mine', color: '#E8622C' },
  { category: 'past-producer', label: 'Past producer', color: '#8A5A44' },
];

/** From the highest `minPercentile` to the lowest. */
export const GOLD_PERCENTILE_CLASSES: (LegendClass & { minPercentile: number })[] = [
  { category: 'top-2', label: 'Top 2% for gold', color: '#B0179B', minPercentile: 98 },
  { category: 'top-10', label: 'Top 10%', color: '#E066C4', minPercentile: 90 },
  { category: 'top-25', label: 'Top 25%', color: '#F0B3DE', minPercentile: 75 },
  { category: 'background', label: 'Background', color: '#9DB8D9', minPercentile: 0 },
];

export const NO_GOLD_RESULT_CLASS: LegendClass = {
  category: 'no-result',
  label: 'No gold result',
  color: '#C9C5B9',
};

export const WORKING_CLASSES: LegendClass[] = [
  { category: 'shaft', label: 'Shaft, raise or stope', color: '#B5482A' },
  { category: 'adit', label: 'Adit or slope', color: '#D9884A' },
  { category: 'pit', label: 'Pit, trench or open cut', color: '#C9A66B' },
  { category: 'other', label: 'Other working', color: '#A8906F' },
];

export const FOLD_CLASSES: LegendClass[] = [
  { category: 'anticline', label: 'Anticline', color: '#B0479B' },
  { category: 'syncline', label: 'Syncline', color: '#4C7FD1' },
  { category: 'other', label: 'Fold axis', color: '#9A7B94' },
];

export const SURFICIAL_CLASSES: LegendClass[] = [
  { category: 'till', label: 'Till', color: '#C6DDB0' },
  { category: 'drumlin', label: 'Drumlins', color: '#9FC894' },
  { category: 'glaciofluvial', label: 'Glacial sand and gravel', color: '#F5D09A' },
  { category: 'alluvial', label: 'River deposits', color: '#F6EDA6' },
  { category: 'lake', label: 'Lake clay and silt', color: '#CDBFE6' },
  { category: 'marine', label: 'Marine deposits', color: '#B3D6E8' },
  { category: 'organic', label: 'Bog and swamp', color: '#BDB8A6' },
  { category: 'colluvial', label: 'Slope debris and weathered rock', color: '#D9B99B' },
  { category: 'bedrock', label: 'Exposed bedrock', color: '#EDB9B9' },
  { category: 'other', label: 'Other deposits', color: '#DDDAD0' },
];

export const ROCK_CLASSES = {
  felsicIntrusive: { category: 'felsic-intrusive', label: 'Granitic rocks', color: '#F2C4C8' },
  maficIntrusive: { category: 'mafic-intrusive', label: 'Gabbro and diorite', color: '#A9BCE0' },
  intrusive: { category: 'intrusive', label: 'Intrusive rocks', color: '#F2C4C8' },
  ultramafic: { category: 'ultramafic', label: 'Ultramafic rocks', color: '#C7B0DE' },
  maficVolcanic: { category: 'mafic-volcanic', label: 'Mafic volcanic rocks', color: '#AED3A4' },
  felsicVolcanic: { category: 'felsic-volcanic', label: 'Felsic volcanic rocks', color: '#E6EBA8' },
  volcanic: { category: 'volcanic', label: 'Volcanic rocks', color: '#AED3A4' },
  volcanicSedimentary: {
    category: 'volcanic-sedimentary',
    label: 'Volcanic and sedimentary rocks',
    color: '#D5E3B0',
  },
  metasedimentary: {
    category: 'metasedimentary',
    label: 'Metasedimentary rocks',
    color: '#C9CFD6',
  },
  sedimentary: { category: 'sedimentary', label: 'Sedimentary rocks', color: '#EBDDB4' },
  metamorphic: { category: 'metamorphic', label: 'Metamorphic rocks', color: '#DDC3DC' },
  goldenville: { category: 'goldenville', label: 'Goldenville (Meguma)', color: '#F3E7AE' },
  halifax: { category: 'halifax', label: 'Halifax slate (Meguma)', color: '#BFD0DE' },
  carboniferous: { category: 'carboniferous', label: 'Carboniferous basins', color: '#C8DFD3' },
  mesozoic: { category: 'mesozoic', label: 'Triassic and younger rocks', color: '#F4CFAE' },
  olderSedimentary: { category: 'sedimentary', label: 'Older sedimentary rocks', color: '#D8C8AA' },
  other: { category: 'other', label: 'Other rocks', color: '#DDDAD0' },
} satisfies Record<string, LegendClass>;

export const LAND_COLORS = {
  park: '#4C9A4F',
  otherProtected: '#93B558',
  reserve: '#B07A4A',
  closed: '#A8574E',
  conditional: '#B59A6A',
};

export const GEOPHYSICS_RAMP = ['#2C3E9E', '#33A7D8', '#5CC15C', '#F4E04D', '#E8552F', '#E566C0'];
