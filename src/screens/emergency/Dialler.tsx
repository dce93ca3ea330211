import { useState, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { useServices } from '../../context/ServicesContext';
import { dialUrl, type Dial } from '../../domain/emergency/dialling';

interface Props {
  dial: Dial;
  /** Draws the control that starts the call or text. */
  children: (start: () => void) => ReactElement;
}

/** Calls and texts need no data connection, so there is no online check. */
export function Dialler({ dial, children }: Props): ReactElement {
  const { links } = useServices();
  const [failed, setFailed] = useState(false);

  async function start(): Promise<void> {
    setFailed(!(await links.open(dialUrl(dial, Platform.OS))));
  }

  return (
    <>
      {children(start)}
      {failed && (
        <Dialog
          title={
            dial.keyword === undefined
              ? 'Call this number'
              : `Text ${dial.keyword} to this number`
          }
          onDismiss={() => setFailed(false)}
        >
          <AppText selectable variant="title" tone="accent" centred>
            {dial.number}
          </AppText>
          <AppText tone="muted" centred>
            We couldn't start it from here. Press and hold the number to copy
            it, or use another phone.
          </AppText>
          <Button label="Close" onPress={() => setFailed(false)} />
        </Dialog>
      )}
    </>
  );
}
