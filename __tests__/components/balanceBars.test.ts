import { balanceBars, barLabel } from '../../src/components/charts/balanceBars';

it('stands a surplus on the zero line and hangs a shortfall from it', () => {
  expect(balanceBars([300, -100], 104)).toEqual({
    zero: 77,
    bars: [
      { y: 2, height: 75 },
      { y: 77, height: 25 },
    ],
  });
});

it('draws only the line when every scan breaks even', () => {
  expect(balanceBars([0], 100)).toEqual({
    zero: 50,
    bars: [{ y: 50, height: 0 }],
  });
});

it.each([
  [0, '£0'],
  [-40, '−40p'],
  [-22_766, '−£228'],
  [123_400, '£1.2k'],
  [-34_000_000, '−£340k'],
])('labels %d pence as %s', (balance, label) => {
  expect(barLabel(balance)).toBe(label);
});
