import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { HelpNowButton } from '../../components/HelpNowButton';
import { Page } from '../../components/Page';
import { Spotlight } from '../../components/Spotlight';
import { exportRawDatabase } from '../../context/dataActions';
import { startUp } from '../../context/startupSlice';
import { useStoreDispatch, useStoreSelector } from '../../hooks/useStore';
import { useTask } from '../../hooks/useTask';
import { DeleteAllDialog } from '../settings/DeleteAllDialog';

const UNREADABLE = {
  icon: 'healing',
  title: "We can't open your saved data",
  text: 'Nothing has been deleted. Try again, or keep a copy of the file before you start afresh.',
} as const;

const NEWER = {
  icon: 'system-update',
  title: 'Please update Termpenny',
  text: 'Your data was saved by a newer version of the app. We have left it untouched, and it will open once you update.',
} as const;

export function RecoveryScreen(): ReactElement {
  const dispatch = useStoreDispatch();
  const isNewer = useStoreSelector(state => state.startup.tooNew);
  const [resetting, setResetting] = useState(false);
  const share = useTask(
    () => dispatch(exportRawDatabase()),
    "We couldn't export the file. It is still on your phone.",
  );
  return (
    <Page footer={<HelpNowButton />}>
      <Spotlight {...(isNewer ? NEWER : UNREADABLE)}>
        <Button label="Try again" onPress={() => dispatch(startUp())} />
        <Button label="Export the file" look="outlined" onPress={share.run} />
        <Button
          label="Reset and start afresh"
          look="plain"
          tone="shortfall"
          onPress={() => setResetting(true)}
        />
      </Spotlight>
      {resetting && <DeleteAllDialog onClose={() => setResetting(false)} />}
    </Page>
  );
}
