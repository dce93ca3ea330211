import { createContext, type RefObject } from 'react';
import type { HostInstance, ScrollView, TextInput } from 'react-native';

// Enough for a period switch that has dropped below the field, and a two-line error.
const ROOM_BELOW = 110;

/** How a focused field asks its page to keep it in view. */
export const KeepInViewContext = createContext<
  (field: TextInput | null) => void
>(() => {});

/** Scrolls on from `scrolled` until a focused field, and the text under it, are in view. */
export async function revealField(
  field: TextInput | null,
  page: ScrollView | null,
  scrolled: RefObject<number>,
): Promise<void> {
  const frame = page?.getNativeScrollRef();
  if (!page || !frame || !field?.isFocused()) {
    return;
  }
  const frameBottom = await bottomOf(frame);
  const hidden = (await bottomOf(field)) + ROOM_BELOW - frameBottom;
  if (hidden > 0) {
    page.scrollTo({ y: scrolled.current + hidden, animated: false });
  }
}

function bottomOf(
  view: Pick<HostInstance, 'measureInWindow'>,
): Promise<number> {
  return new Promise(resolve =>
    view.measureInWindow((_left, top, _width, height) => resolve(top + height)),
  );
}
