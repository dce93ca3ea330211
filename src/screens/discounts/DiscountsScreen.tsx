import { useState, type ReactElement } from 'react';
import { Column } from '../../components/Column';
import { ListPage } from '../../components/ListPage';
import { SearchBox } from '../../components/SearchBox';
import { useServices } from '../../context/ServicesContext';
import { findDiscounts, NO_CHIPS } from '../../domain/discounts';
import { countOf } from '../../domain/words';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useStoreSelector } from '../../hooks/useStore';
import { DiscountCard } from './DiscountCard';
import { DiscountFilters } from './DiscountFilters';
import { NoDiscounts } from './NoDiscounts';

export function DiscountsScreen(): ReactElement {
  const { discounts } = useServices().catalogue;
  const saved = useStoreSelector(state => state.savedDiscounts);
  const [query, setQuery] = useState('');
  const [chips, setChips] = useState(NO_CHIPS);
  const { shown, hiddenByChips } = findDiscounts({
    discounts,
    saved,
    query,
    chips,
  });
  useAnnouncement(query && `${countOf(shown.length, 'discount')} found`);

  return (
    <ListPage
      data={shown}
      keyExtractor={listing => listing.id}
      renderItem={({ item }) => <DiscountCard listing={item} />}
      ListHeaderComponent={
        <Column gap="s">
          <SearchBox
            label="Search discounts"
            query={query}
            onChange={setQuery}
          />
          <DiscountFilters chips={chips} onChange={setChips} />
        </Column>
      }
      ListEmptyComponent={
        <NoDiscounts
          query={query}
          hiddenByChips={hiddenByChips}
          onClearChips={() => setChips(NO_CHIPS)}
        />
      }
    />
  );
}
