import { ROCK_CLASSES } from '@mining-claims/core/layers/legend-classes';
import { matchCategory } from './define-feature-source';

type Rules = [category: string, pattern: RegExp][];

const FELSIC_INTRUSIVE = /granit|granodiorite|tonalite|syenit|monzo|pegmatite|felsic intrusive/i;
const MAFIC_INTRUSIVE = /gr?abbro|diorite|anorthosite|diabase|mafic.*(intrusive|dikes|sills)/i;
const METAMORPHIC = /gneiss|metamorphic|migmatit|amphibolite|schist|tectonite/i;

const NOVA_SCOTIA_NAME_RULES: Rules = [
  [ROCK_CLASSES.goldenville.category, /goldenville/i],
  [ROCK_CLASSES.halifax.category, /halifax/i],
  [ROCK_CLASSES.metamorphic.category, METAMORPHIC],
  [ROCK_CLASSES.metamorphic.category, /complex/i],
  [ROCK_CLASSES.felsicIntrusive.category, FELSIC_INTRUSIVE],
  [ROCK_CLASSES.maficIntrusive.category, MAFIC_INTRUSIVE],
  [ROCK_CLASSES.volcanic.category, /volcanic/i],
];

/** A description lists its rocks by abundance, so only its first term counts. */
const VOLCANIC_DESCRIPTION = /^[^,;]*(basalt|rhyolit|andesit|dacit|volcanic|tuff|pyroclastic)/i;

const NOVA_SCOTIA_AGE_RULES: Rules = [
  [ROCK_CLASSES.mesozoic.category, /triassic|jurassic|cretaceous/i],
  [ROCK_CLASSES.carboniferous.category, /carboniferous|permian/i],
  [ROCK_CLASSES.olderSedimentary.category, /devonian|silurian|ordovician|cambrian|proteroz/i],
];

const ONTARIO_RULES: Rules = [
  [ROCK_CLASSES.felsicVolcanic.category, /^felsic.*volcanic/i],
  [ROCK_CLASSES.maficVolcanic.category, /volcanic/i],
  [ROCK_CLASSES.metasedimentary.category, /metasediment/i],
  [ROCK_CLASSES.ultramafic.category, /^ultramafic|komatiit/i],
  [ROCK_CLASSES.metamorphic.category, METAMORPHIC],
  [ROCK_CLASSES.felsicIntrusive.category, FELSIC_INTRUSIVE],
  [ROCK_CLASSES.maficIntrusive.category, MAFIC_INTRUSIVE],
  [
    ROCK_CLASSES.sedimentary.category,
    /sediment|conglomerate|sandstone|siltstone|shale|limestone|dolostone|wacke/i,
  ],
];

const BRITISH_COLUMBIA_RULES: Rules = [
  [ROCK_CLASSES.volcanicSedimentary.category, /volcanic and sed|sedimentary and volc/i],
  [ROCK_CLASSES.volcanic.category, /volcanic/i],
  [ROCK_CLASSES.sedimentary.category, /sedimentary/i],
  [ROCK_CLASSES.intrusive.category, /intrusive/i],
  [ROCK_CLASSES.ultramafic.category, /ultramafic/i],
  [ROCK_CLASSES.metamorphic.category, /metamorphic/i],
];

export function classifyNovaScotiaRock(name = '', description = '', age = ''): string {
  const category = matchCategory(name, NOVA_SCOTIA_NAME_RULES);
  if (category !== ROCK_CLASSES.other.category) return category;
  if (VOLCANIC_DESCRIPTION.test(description)) return ROCK_CLASSES.volcanic.category;
  return matchCategory(age, NOVA_SCOTIA_AGE_RULES);
}

export function classifyOntarioRock(unitName = '', rockTypes = ''): string {
  const category = matchCategory(unitName, ONTARIO_RULES);
  return category === ROCK_CLASSES.other.category
    ? matchCategory(rockTypes, ONTARIO_RULES)
    : category;
}

export function classifyBritishColumbiaRock(rockClass = ''): string {
  return matchCategory(rockClass, BRITISH_COLUMBIA_RULES);
}
