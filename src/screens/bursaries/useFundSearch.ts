import { useMemo, useState } from 'react';
import { useServices } from '../../context/ServicesContext';
import type { FundType } from '../../domain/funds/fund';
import { includesHardshipFund } from '../../domain/funds/hardship';
import {
  allNationalFunds,
  matchFunds,
  type Match,
  type Student,
} from '../../domain/funds/matching';

export interface FundFilter {
  type: FundType | null;
  scope: 'matches' | 'myUniversity' | 'allNational';
}

export interface FundSearch {
  filter: FundFilter;
  setFilter: (filter: FundFilter) => void;
  results: Match[];
  hasHardshipFund: boolean;
}

export const ALL_MATCHES: FundFilter = { type: null, scope: 'matches' };
export const ALL_NATIONAL: FundFilter = { type: null, scope: 'allNational' };

export function useFundSearch(student: Student): FundSearch {
  const { funds } = useServices().catalogue;
  const [filter, setFilter] = useState(ALL_MATCHES);
  const matches = useMemo(() => matchFunds(funds, student), [funds, student]);
  const results = (
    filter.scope === 'allNational' ? allNationalFunds(funds, student) : matches
  )
    .filter(({ fund }) => filter.type === null || fund.type === filter.type)
    .filter(
      ({ fund }) =>
        filter.scope !== 'myUniversity' || fund.universityId !== null,
    );
  return {
    filter,
    setFilter,
    results,
    hasHardshipFund: includesHardshipFund(matches.map(match => match.fund)),
  };
}
