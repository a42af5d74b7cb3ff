import { expect, test } from 'vitest';
import { formatArea, parseArea } from './area';

test.for([
  ['1', 'acres', 4046.856],
  ['43,560', 'squareFeet', 4046.856],
  [' 12 500 ', 'squareMeters', 12_500],
  ['0,250', 'squareMeters', 0.25],
  ['.5', 'squareMeters', 0.5],
])('%j %s is %f square meters', ([text, unit, expected]) => {
  expect(parseArea(text, unit)).toBeCloseTo(expected);
});

test.for(['big', '-5', '1,2,3', '1e3'])('%j is not a number', (text) => {
  expect(parseArea(text, 'acres')).toBeNaN();
});

test.for([
  { text: '0.25', unit: 'acres' },
  { text: '12,500', unit: 'squareFeet' },
  { text: '800', unit: 'squareMeters' },
])('$text $unit is shown as it was typed', (typed) => {
  expect(formatArea(parseArea(typed.text, typed.unit))).toEqual(typed);
});
