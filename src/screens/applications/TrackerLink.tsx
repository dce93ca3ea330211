import type { ReactElement } from 'react';
import { LinkRow } from '../../components/LinkRow';
import { selectOverview } from '../../context/applicationsSlice';
import { useStoreSelector } from '../../hooks/useStore';
import { useStack } from '../../navigation/useStack';

/** Opens the tracker, and counts the applications by status. */
export function TrackerLink(): ReactElement {
  const navigation = useStack();
  const { groups } = useStoreSelector(selectOverview);
  const counts = groups
    .map(({ status, entries }) => `${entries.length} ${status}`)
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
