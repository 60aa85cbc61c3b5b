import { expect, test } from 'vitest';
import { toDisplayValues, toTitleCase } from './display-values';

test.each([
  ['SUBMISSION_DATE', Date.UTC(2024, 2, 5), '5 Mar 2024'],
  ['SUBMISSION_DATE', Date.UTC(1955, 2, 5), '5 Mar 1955'],
  ['AFFIDAVIT_DATE', '2030-03-30Z', '30 Mar 2030'],
  ['DRILL_DATE', 1984, '1984'],
  ['LENGTH', 1.2200000286102295, '1.22'],
  ['OGF_ID', 1200456789, '1200456789'],
  ['PRODUCTION_IND', 'Y', 'Yes'],
  ['COMMENTS', 'cut \ud83d', 'cut '],
])('shows %s %j as %j', (field, value, expected) => {
  expect(toDisplayValues({ [field]: value })).toEqual({ [field]: expected });
});

test('drops internal fields, empty values and impossible dates', () => {
  const attributes = {
    OBJECTID: 4,
    'SHAPE.AREA': 9.5,
    NAME: null,
    ISSUE_DATE: '1900-01-01Z',
    END_DATE: 9e18,
  };

  expect(toDisplayValues(attributes)).toEqual({});
});

test.each([
  ["O'BRIEN'S CREEK (L.1234)", "O'Brien's Creek (L.1234)"],
  ['MCKINLEY OF THE NORTH II', 'McKinley of the North II'],
  ['RIVIÈRE DORÉE', 'Rivière Dorée'],
  ['deSantis Mine', 'deSantis Mine'],
])('writes %s as %s', (text, expected) => {
  expect(toTitleCase(text)).toBe(expected);
});
