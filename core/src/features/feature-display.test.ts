import { expect, test } from 'vitest';
import { findLayer } from '../layers/catalog';
import {
  getFeatureSubtitle,
  getFeatureTitle,
  listLabelledValues,
  listOtherValues,
} from './feature-display';

const drillHoles = findLayer('ON', 'drill-holes');

test('titles an unnamed feature by its kind', () => {
  expect(getFeatureTitle(drillHoles, { name: null })).toBe('Drill hole');
});

test('adds the legend class to the subtitle when the layer has several', () => {
  expect(getFeatureSubtitle(findLayer('ON', 'mines'), { category: 'past-producer' })).toBe(
    'Mine · Past producer',
  );
});

test('does not repeat a kind that the legend class names', () => {
  expect(getFeatureSubtitle(findLayer('ON', 'mines'), { category: 'producer' })).toBe(
    'Producing mine',
  );
});

test('lists commodities, then the present fields in catalog order with their units', () => {
  const feature = { commodities: ['Gold', 'Zinc'], attributes: { DIP: '-45', LENGTH: '76.5' } };

  expect(listLabelledValues(drillHoles, feature)).toEqual([
    { label: 'Commodities', value: 'Gold, Zinc' },
    { label: 'Length', value: '76.5 m' },
    { label: 'Dip', value: '-45°' },
  ]);
});

test('leaves out the main commodities when there are no others', () => {
  const feature = { commodities: ['Gold'], attributes: { PRIMARY_COMMODITIES: 'Gold' } };

  expect(listLabelledValues(findLayer('ON', 'occurrences'), feature)).toEqual([
    { label: 'Commodities', value: 'Gold' },
  ]);
});

test('appends no unit to a value in words', () => {
  const feature = { commodities: [], attributes: { GOLD_PPB: 'Below detection' } };

  expect(listLabelledValues(findLayer('ON', 'geochemistry'), feature)).toEqual([
    { label: 'Gold', value: 'Below detection' },
  ]);
});

test('lists the attributes without a label as other values', () => {
  const attributes = { LENGTH: '76.5', UTM_ZONE: '17', CORE_SIZE: 'NQ' };

  expect(listOtherValues(drillHoles, { attributes })).toEqual([
    { label: 'Core size', value: 'NQ' },
    { label: 'Utm zone', value: '17' },
  ]);
});
