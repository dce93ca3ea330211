import { search } from '../../src/domain/search';

const NAMES = [
  '16-25 Railcard',
  "King's College London",
  'Glyndŵr University',
  'St. Mary’s',
];

it.each([
  [' RAIL ', '16-25 Railcard'],
  ['rail card', '16-25 Railcard'],
  ['kings', "King's College London"],
  ['london king’s', "King's College London"],
  ['glyndwr', 'Glyndŵr University'],
  ['the University of Glyndwr', 'Glyndŵr University'],
  ['st marys', 'St. Mary’s'],
])('%j finds %s', (query, name) => {
  expect(search(NAMES, query, each => [each])).toEqual([name]);
});

it('finds everything for a blank query', () => {
  expect(search(NAMES, '  ', each => [each])).toEqual(NAMES);
});

it('does not take a query in another script for a blank one', () => {
  expect(search(NAMES, '铁路', each => [each])).toEqual([]);
});
