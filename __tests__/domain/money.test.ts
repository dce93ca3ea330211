import fc from 'fast-check';
import { formatPence, parseMoney, toFieldText } from '../../src/domain/money';
import { holds } from '../../test/property';

it.each([
  ['19.99', 1_999],
  ['£1,200.50', 120_050],
  ['1,200', 120_000],
  ['12,34', 1_234],
  ['12,3', 1_230],
  ['.5', 50],
  ['7.', 700],
  ['  £ 20 ', 2_000],
  ['\u00a020\n', 2_000],
  ['007', 700],
  ['0', 0],
  ['  ', null],
])('reads %j as %j pence', (typed, pence) => {
  expect(parseMoney(typed)).toEqual({ ok: true, pence });
});

it.each([
  ['1.234', /two decimal places/],
  ['-5', /negative/],
  ['−£5', /negative/],
  ['1e3', /numbers only/],
  ['ten', /numbers only/],
  ['50p', /numbers only/],
  ['1,2,3', /commas/],
  ['0,500', /commas/],
  ['1.200,50', /commas/],
  ['1 200', /spaces/],
  ['.', /points/],
  ['9'.repeat(400), /too large/],
])('refuses %j with its cause', (typed, cause) => {
  expect(parseMoney(typed)).toEqual({
    ok: false,
    message: expect.stringMatching(cause),
  });
});

it.each([
  [-22_766, '−£227.66'],
  [0, '£0.00'],
  [-0, '£0.00'],
  [5, '£0.05'],
  [120_050, '£1,200.50'],
  [123_456_789, '£1,234,567.89'],
])('writes %d pence as %s', (pence, text) => {
  expect(formatPence(pence)).toBe(text);
});

it.each([formatPence, toFieldText])('reads back whatever %p writes', write => {
  holds(
    fc.property(fc.nat(1_000_000_000), pence => {
      expect(parseMoney(write(pence))).toEqual({ ok: true, pence });
    }),
  );
});
