import type { ReactElement } from 'react';
import { Row } from '../../components/Row';
import { Tag } from '../../components/Tag';
import type { Contact } from '../../domain/emergency/contacts';
import type { OpeningStatus } from '../../domain/emergency/openingHours';
import { NATION_NAMES } from '../../domain/profile';
import { listOf } from '../../domain/words';
import { useWhereabouts } from './useWhereabouts';

interface Props {
  contact: Contact;
  /** Null when the hours are unknown. */
  status: OpeningStatus | null;
}

export function ContactTags({
  contact: { nations, audience },
  status,
}: Props): ReactElement | null {
  const showsNations = useWhereabouts().area === 'uk';
  if (!status && !showsNations && audience === null) {
    return null;
  }
  return (
    <Row wrap gap="xs">
      {status && (
        <Tag label={status.text} tone={status.open ? 'surplus' : 'caution'} />
      )}
      {showsNations && (
        <Tag
          label={
            listOf(nations.map(nation => NATION_NAMES[nation])) || 'UK-wide'
          }
        />
      )}
      {audience !== null && <Tag label={`For ${audience}`} />}
    </Row>
  );
}
