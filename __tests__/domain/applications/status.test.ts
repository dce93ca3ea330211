import { anApplication } from '../../../dev/builders';
import {
  changeStatus,
  undoLastChange,
} from '../../../src/domain/applications/status';

const TODAY = '2027-01-08';

it.each([
  ['planned', 'rejected'],
  ['applied', 'withdrawn'],
  ['awaiting', 'withdrawn'],
  ['withdrawn', 'planned'],
  ['rejected', 'awaiting'],
])('goes from %s to %s, and dates it', (from, to) => {
  expect(
    changeStatus(anApplication({ status: from }), to, TODAY).history.at(-1),
  ).toEqual({ status: to, on: TODAY });
});

it.each([
  ['applied', 'planned'],
  ['awarded', 'withdrawn'],
  ['rejected', 'planned'],
  ['withdrawn', 'applied'],
])('does not go from %s to %s', (from, to) => {
  expect(() =>
    changeStatus(anApplication({ status: from }), to, TODAY),
  ).toThrow(/cannot go/);
});

it('objects to the missing amount, not the skip, from planned to awarded', () => {
  expect(() => changeStatus(anApplication(), 'awarded', TODAY)).toThrow(
    /amount/,
  );
});

it('keeps a date applied that the student gave', () => {
  expect(
    changeStatus(anApplication({ appliedOn: '2027-01-02' }), 'applied', TODAY)
      .appliedOn,
  ).toBe('2027-01-02');
});

it('clears the date applied on reopening', () => {
  expect(
    changeStatus(
      anApplication({ status: 'withdrawn', appliedOn: '2027-01-02' }),
      'planned',
      TODAY,
    ).appliedOn,
  ).toBeNull();
});

it.each([
  [{}, 'applied'],
  [{ appliedOn: '2027-01-02' }, 'applied'],
  [{ status: 'withdrawn', appliedOn: '2027-01-02' }, 'planned'],
])('undoes %j becoming %s exactly', (details, status) => {
  const before = anApplication(details);
  expect(undoLastChange(changeStatus(before, status, TODAY))).toEqual(before);
});
