import type { ReactElement } from 'react';
import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import {
  DISCOUNT_CATEGORIES,
  DISCOUNT_CATEGORY_NAMES,
  type DiscountChips,
} from '../../domain/discounts';

interface Props {
  chips: DiscountChips;
  onChange: (chips: DiscountChips) => void;
}

export function DiscountFilters({ chips, onChange }: Props): ReactElement {
  return (
    <ChipRow>
      {DISCOUNT_CATEGORIES.map(category => {
        const checked = chips.category === category;
        return (
          <Chip
            key={category}
            role="checkbox"
            label={DISCOUNT_CATEGORY_NAMES[category]}
            checked={checked}
            onPress={() =>
              onChange({ ...chips, category: checked ? null : category })
            }
          />
        );
      })}
      <Chip
        role="checkbox"
        label="Saved"
        icon="star"
        checked={chips.savedOnly}
        onPress={() => onChange({ ...chips, savedOnly: !chips.savedOnly })}
      />
    </ChipRow>
  );
}
