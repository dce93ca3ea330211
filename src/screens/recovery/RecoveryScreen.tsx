import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Page } from '../../components/Page';
import { Spotlight } from '../../components/Spotlight';
import { startUp } from '../../context/startupSlice';
import { useStoreDispatch } from '../../hooks/useStore';

export function RecoveryScreen(): ReactElement {
  const dispatch = useStoreDispatch();
  return (
    <Page>
      <Spotlight
        icon="healing"
        title="We can't open your saved data"
        text="Nothing has been deleted."
      >
        <Button label="Try again" onPress={() => dispatch(startUp())} />
      </Spotlight>
    </Page>
  );
}
