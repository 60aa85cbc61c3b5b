import { expect, test } from 'vitest';
import {
  FILTER_COMMODITIES,
  getCommodityCategory,
  normalizeCommodity,
  parseCommodities,
} from './commodities';

test.each([
  ['Au', 'Gold'],
  ['AU', 'Gold'],
  ['GOLD', 'Gold'],
  [' gold ', 'Gold'],
  ['REE', 'Rare earths'],
  ['Rare Earth Elements', 'Rare earths'],
  ['Marble (Building Stone)', 'Marble'],
  ['NEPHELINE  SYENITE', 'Nepheline syenite'],
  ['constructor', 'Constructor'],
  [' ', null],
])('normalizes %j to %j', (text, expected) => {
  expect(normalizeCommodity(text)).toBe(expected);
});

test('every filter choice is its own normal form', () => {
  expect(FILTER_COMMODITIES.map(normalizeCommodity)).toEqual(FILTER_COMMODITIES);
});

test('merges lists in order without duplicates', () => {
  expect(parseCommodities('W,  Pb,  Au', null, 'Gold; Silver')).toEqual([
    'Tungsten',
    'Lead',
    'Gold',
    'Silver',
  ]);
});

test('joins the words of platinum group elements that an export separated', () => {
  expect(parseCommodities('Nickel,Platinum,Group,Elements')).toEqual(['Nickel', 'Platinum group']);
});

test.each([
  [['Copper', 'Gold'], 'gold'],
  [['Zinc'], 'lead-zinc'],
  [['Gypsum'], 'other'],
  [[], 'other'],
])('gives %j the category %s', (commodities, expected) => {
  expect(getCommodityCategory(commodities)).toBe(expected);
});
