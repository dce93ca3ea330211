import type { ReactElement } from 'react';
import { LinkRow } from '../../components/LinkRow';
import { selectOverview } from '../../context/applicationsSlice';
import { useStoreSelector } from '../../hooks/useStore';
import { useStack } from '../../navigation/useStack';

/** Opens the tracker, and counts the applications by status. */
export function TrackerLink(): ReactElement {
  const navigation = useStack();
  const { groups } = useStoreSelector(selectOverview);
  // A no-break space keeps each count with its status.
  const counts = groups
    .map(({ status, entries }) => `${entries.length}\u00a0${status}`)
    .join(', ');
  return (
    <LinkRow
      icon="fact-check"
      label="My applications"
      hint={counts || 'None tracked yet'}
      onPress={() => navigation.navigate('Applications')}
    />
  );
}
