import { revealField } from '../../src/components/form/revealField';

const viewEndingAt = bottom => ({
  measureInWindow: report => report(0, bottom - 50, 300, 50),
});

async function scrollsFor(fieldBottom) {
  const page = {
    getNativeScrollRef: () => viewEndingAt(400),
    scrollTo: jest.fn(),
  };
  const field = { ...viewEndingAt(fieldBottom), isFocused: () => true };
  await revealField(field, page, { current: 20 });
  return page.scrollTo.mock.calls.map(([{ y }]) => y);
}

it('scrolls a covered field, and the text under it, into view', async () => {
  expect(await scrollsFor(500)).toEqual([230]);
});

it('leaves the page alone when the field is well in view', async () => {
  expect(await scrollsFor(200)).toEqual([]);
});
