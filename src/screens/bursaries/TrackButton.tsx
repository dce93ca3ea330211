import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import {
  selectApplicationFor,
  trackFund,
} from '../../context/applicationsSlice';
import { selectIsSetUp } from '../../context/settingsSlice';
import { isOpen } from '../../domain/applications/application';
import type { TrackedFund } from '../../domain/applications/tracking';
import { useStoreDispatch, useStoreSelector } from '../../hooks/useStore';
import { useTask } from '../../hooks/useTask';
import { useStack } from '../../navigation/useStack';

interface Props {
  fund: TrackedFund;
}

export function TrackButton({ fund }: Props): ReactElement | null {
  const dispatch = useStoreDispatch();
  const navigation = useStack();
  const isSetUp = useStoreSelector(selectIsSetUp);
  const existing = useStoreSelector(state =>
    selectApplicationFor(state, fund.bursaryId),
  );
  const open = (applicationId: string): void =>
    navigation.navigate('ApplicationEditor', { applicationId });
  const track = useTask(
    () => dispatch(trackFund(fund)).then(open),
    "We couldn't start tracking that. Please try again.",
  );

  // Emergency also shows before onboarding and over a damaged database, where there is no tracker.
  if (!isSetUp) {
    return null;
  }
  if (!existing) {
    return (
      <Button label="Track application" about={fund.name} onPress={track.run} />
    );
  }
  return (
    <>
      <Button
        label="Open my application"
        about={fund.name}
        onPress={() => open(existing.id)}
      />
      {!isOpen(existing.status) && (
        <Button
          label="Apply again"
          about={fund.name}
          look="plain"
          onPress={track.run}
        />
      )}
    </>
  );
}
