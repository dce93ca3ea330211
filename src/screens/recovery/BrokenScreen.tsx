import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { HelpNowButton } from '../../components/HelpNowButton';
import { Page } from '../../components/Page';
import { Spotlight } from '../../components/Spotlight';
import { CrisisStrip } from '../emergency/CrisisStrip';

interface Props {
  onRetry: () => void;
}

/** Carries the crisis lines itself, in case the broken screen is Emergency. */
export function BrokenScreen({ onRetry }: Props): ReactElement {
  return (
    <Page footer={<CrisisStrip />}>
      <Spotlight
        icon="healing"
        title="This screen would not open"
        text="Everything you have saved is safe."
      >
        <Button label="Try again" onPress={onRetry} />
        <HelpNowButton />
      </Spotlight>
    </Page>
  );
}
