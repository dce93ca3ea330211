import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Spotlight } from '../../components/Spotlight';
import { countOf } from '../../domain/words';

interface Props {
  query: string;
  hiddenByChips: number;
  onClearChips: () => void;
}

export function NoDiscounts({
  query,
  hiddenByChips,
  onClearChips,
}: Props): ReactElement {
  const clearChips = <Button label="Clear filters" onPress={onClearChips} />;
  // Every category has discounts, so with no search only "Saved" can empty the list.
  if (query.trim() === '') {
    return (
      <Spotlight
        icon="star-outline"
        title="Nothing saved here yet"
        text="Tap the star on a discount to keep it in this list."
      >
        {clearChips}
      </Spotlight>
    );
  }
  if (hiddenByChips > 0) {
    return (
      <Spotlight
        icon="search-off"
        title="No discounts found"
        text={`Your filters are hiding ${countOf(hiddenByChips, 'result')}.`}
      >
        {clearChips}
      </Spotlight>
    );
  }
  return (
    <Spotlight
      icon="search-off"
      title="No discounts found"
      text="Try a brand, or a shorter word."
    />
  );
}
