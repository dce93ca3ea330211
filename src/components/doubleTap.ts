export interface Touch {
  x: number;
  y: number;
  at: number;
}

const WITHIN_MS = 350;
const WITHIN_POINTS = 24;

// Shared by every control, because the first tap often puts another one under the finger.
let lastTouch: Touch | null = null;

/** Notes a touch, and says whether it is the second half of a double tap. */
export function isSecondTap(
  touch: Touch,
  { repeatable }: { repeatable: boolean },
): boolean {
  const previous = lastTouch;
  lastTouch = repeatable ? null : touch;
  return (
    previous !== null &&
    touch.at - previous.at < WITHIN_MS &&
    Math.hypot(touch.x - previous.x, touch.y - previous.y) < WITHIN_POINTS
  );
}
