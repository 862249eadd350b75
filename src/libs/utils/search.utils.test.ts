import { createSearch } from './search.utils';

const NAMES = [
  'Púði úr ull',
  'Þráðlaus heyrnartól',
  'Łódka drewniana',
  'Kaffivél',
  'Kerti',
  'Sængurver',
];
const search = createSearch(NAMES, name => name);

test.each([
  ['pudi', 'Púði úr ull'],
  ['PÚÐI', 'Púði úr ull'],
  ['thradlaus', 'Þráðlaus heyrnartól'],
  ['thraedlaus', 'Þráðlaus heyrnartól'],
  ['lodka', 'Łódka drewniana'],
  ['saengur', 'Sængurver'],
  ['ull pudi', 'Púði úr ull'],
  ['kafivel', 'Kaffivél'],
])('%j finds only %j', (query, expectedName) => {
  expect(search(query)).toEqual([expectedName]);
});

test('a blank query finds everything, in order', () => {
  expect(search('  ')).toEqual(NAMES);
});

test('an unrelated query finds nothing', () => {
  expect(search('bicycle')).toEqual([]);
});
