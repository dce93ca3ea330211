import type { ReactElement } from 'react';
import { Labelled } from '../../components/Labelled';
import { UniversityPicker } from '../../components/UniversityPicker';
import { selectToday } from '../../context/clockSlice';
import { universityChosen } from '../../context/emergencySlice';
import { useServices } from '../../context/ServicesContext';
import { includesHardshipFund, urgentFunds } from '../../domain/funds/hardship';
import { useStoreDispatch, useStoreSelector } from '../../hooks/useStore';
import { UnlistedHardshipCard } from '../bursaries/UnlistedHardshipCard';
import { UrgentFundCard } from './UrgentFundCard';
import { useWhereabouts } from './useWhereabouts';

export function UniversityHelp(): ReactElement {
  const dispatch = useStoreDispatch();
  const { catalogue } = useServices();
  const profile = useStoreSelector(state => state.profile);
  const today = useStoreSelector(selectToday);
  const { university } = useWhereabouts();
  const funds = urgentFunds(catalogue.funds, {
    universityId: university?.universityId ?? null,
    profile,
    today,
  });
  return (
    <>
      {!profile && (
        <Labelled
          label="University"
          hint={university ? undefined : 'Most run their own hardship fund.'}
        >
          <UniversityPicker
            value={university}
            onChange={choice => dispatch(universityChosen(choice))}
          />
        </Labelled>
      )}
      {funds.map(fund => (
        <UrgentFundCard key={fund.id} fund={fund} profile={profile} />
      ))}
      {university && !includesHardshipFund(funds) && (
        <UnlistedHardshipCard choice={university} />
      )}
    </>
  );
}
