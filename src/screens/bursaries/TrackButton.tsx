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
  const status = useStoreSelector(
    state => selectApplicationFor(state, fund.bursaryId)?.status,
  );
  const track = useTask(async () => {
    const applicationId = await dispatch(trackFund(fund));
    navigation.navigate('ApplicationEditor', { applicationId });
  }, "We couldn't start tracking that. Please try again.");

  // Emergency also shows before onboarding and over a damaged database, where there is no tracker.
  if (!isSetUp) {
    return null;
  }
  const label =
    status && isOpen(status) ? 'Open my application' : 'Track application';
  return <Button label={label} about={fund.name} onPress={track.run} />;
}
