import { isSecondTap } from '../../src/components/doubleTap';

it.each([
  ['soon after in the same place', { x: 5, y: 5, at: 150 }, false, true],
  ['later in the same place', { x: 0, y: 0, at: 600 }, false, false],
  ['soon after somewhere else', { x: 0, y: 60, at: 150 }, false, false],
  ['soon after a repeatable control', { x: 0, y: 0, at: 150 }, true, false],
])('takes a touch %s', (_, touch, repeatable, ignored) => {
  isSecondTap({ x: 0, y: 0, at: 0 }, { repeatable });
  expect(isSecondTap(touch, { repeatable: false })).toBe(ignored);
});
