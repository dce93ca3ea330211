import {
  checkAwarded,
  checkRequested,
  toWebLink,
} from '../../../src/domain/applications/checks';
import {
  fromCatalogue,
  startApplication,
} from '../../../src/domain/applications/tracking';
import { aFund } from '../../../test/funds';

const track = details =>
  startApplication(
    fromCatalogue(aFund(details)),
    'id',
    new Date('2027-01-08T12:00'),
  );

it("copies the fund's name, provider, link and documents", () => {
  expect(track({ documents: ['Payslip'] })).toMatchObject({
    name: 'Sample Fund',
    provider: 'Sample Trust',
    url: 'https://example.org/fund',
    evidence: [{ label: 'Payslip', ready: false, suggested: false }],
  });
});

it('suggests the five usual documents for a hardship fund that lists none', () => {
  expect(
    track({ type: 'hardship' }).evidence.filter(item => item.suggested),
  ).toHaveLength(5);
});

it('suggests none for a grant', () => {
  expect(track({ type: 'grant' }).evidence).toEqual([]);
});

it('limits an amount to £100,000', () => {
  expect(checkRequested('100,000')).toBe(true);
  expect(checkRequested('100,000.01')).toBe('Enter £100,000 or less.');
});

it('needs an award to be above £0', () => {
  expect(checkAwarded('0')).toMatch(/more than £0/);
});

it.each([
  [' www.example.ac.uk/Fund?a=1 ', 'https://www.example.ac.uk/Fund?a=1'],
  ['Http://example.org', 'http://example.org'],
  ['file:///etc/hosts', null],
  ['sms:85258', null],
  ['bank.com@example.org', null],
  ['the hardship page', null],
])('reads the link %j as %j', (typed, link) => {
  expect(toWebLink(typed)).toBe(link);
});
