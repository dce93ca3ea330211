import type { ReactElement } from 'react';
import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { FUND_TYPE_NAMES, FUND_TYPES } from '../../domain/funds/fund';
import type { FundFilter } from './useFundSearch';

interface Props {
  filter: FundFilter;
  onChange: (filter: FundFilter) => void;
}

export function FundFilters({ filter, onChange }: Props): ReactElement {
  const mineOnly = filter.scope === 'myUniversity';
  return (
    <ChipRow>
      {FUND_TYPES.map(type => (
        <Chip
          key={type}
          role="checkbox"
          label={FUND_TYPE_NAMES[type]}
          checked={filter.type === type}
          onPress={() =>
            onChange({ ...filter, type: filter.type === type ? null : type })
          }
        />
      ))}
      <Chip
        role="checkbox"
        label="My university only"
        checked={mineOnly}
        onPress={() =>
          onChange({ ...filter, scope: mineOnly ? 'matches' : 'myUniversity' })
        }
      />
    </ChipRow>
  );
}
