import { useFocusEffect } from '@react-navigation/native';
import {
  createContext,
  useCallback,
  useContext,
  useRef,
  type ReactElement,
  type ReactNode,
} from 'react';
import { AppState } from 'react-native';
import { showToast } from '../components/showToast';
import { useServices } from './ServicesContext';

type OpenLink = (url: string) => Promise<void>;

const OpenLinkContext = createContext<OpenLink | null>(null);

/** The one way to open a web page. Calls and texts need no connection and do not use it. */
export function useOpenLink(): OpenLink {
  const openLink = useContext(OpenLinkContext);
  if (openLink === null) {
    throw new Error('useOpenLink needs a LinkOpener above it');
  }
  return openLink;
}

interface Props {
  children: ReactNode;
}

/**
 * Wraps each screen. A link that cannot open waits for a connection, for as
 * long as that screen stays in front.
 */
export function LinkOpener({ children }: Props): ReactElement {
  const { connectivity, links } = useServices();
  const waitingUrl = useRef<string | null>(null);

  const openLink = useCallback<OpenLink>(
    async url => {
      // Checking the connection can itself report a reconnection.
      waitingUrl.current = null;
      const opened = (await connectivity.isOnline()) && (await links.open(url));
      if (!opened) {
        waitingUrl.current = url;
        showToast("You're offline — link will open when connected.", 'info');
      }
    },
    [connectivity, links],
  );

  useFocusEffect(
    useCallback(() => {
      async function openWaitingLink(): Promise<void> {
        if (
          waitingUrl.current === null ||
          AppState.currentState === 'background'
        ) {
          return;
        }
        const online = await connectivity.isOnline();
        // Read after the wait, so that two events at once open it only once.
        const url = waitingUrl.current;
        if (online && url !== null) {
          waitingUrl.current = null;
          await links.open(url);
        }
      }
      const stopListening = connectivity.onReconnect(openWaitingLink);
      const appState = AppState.addEventListener('change', openWaitingLink);
      return () => {
        stopListening();
        appState.remove();
        waitingUrl.current = null;
      };
    }, [connectivity, links]),
  );

  return <OpenLinkContext value={openLink}>{children}</OpenLinkContext>;
}
