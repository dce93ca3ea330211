import type { ReactElement } from 'react';
import { IconButton } from '../../components/IconButton';
import {
  selectIsDiscountSaved,
  toggleSavedDiscount,
} from '../../context/savedDiscountsSlice';
import type { SavedDiscount } from '../../domain/discounts';
import { useInstantSave } from '../../hooks/useInstantSave';
import { useStoreSelector } from '../../hooks/useStore';

interface Props {
  discount: SavedDiscount;
}

export function SaveStar({ discount }: Props): ReactElement {
  const save = useInstantSave();
  const saved = useStoreSelector(state =>
    selectIsDiscountSaved(state, discount.id),
  );
  return (
    <IconButton
      icon={saved ? 'star' : 'star-outline'}
      tone={saved ? 'accent' : 'muted'}
      label={`Save ${discount.title}`}
      checked={saved}
      onPress={() => save(toggleSavedDiscount(discount))}
    />
  );
}
