import type { ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { IconLine } from '../../components/IconLine';
import { LinkButton } from '../../components/LinkButton';
import { Notice } from '../../components/Notice';
import { Row } from '../../components/Row';
import type { Contact } from '../../domain/emergency/contacts';
import { describeDial } from '../../domain/emergency/dialling';
import { openingStatus } from '../../domain/emergency/openingHours';
import { ContactTags } from './ContactTags';
import { DialButton } from './DialButton';

interface Props {
  contact: Contact;
  ukMinute: number;
}

export function ContactCard({ contact, ukMinute }: Props): ReactElement {
  const { title, description, phone, text, url, hours, publicFundsNote } =
    contact;
  const status = hours && openingStatus(hours.weekly, ukMinute);
  const look = status?.open === false ? 'outlined' : 'filled';
  return (
    <Card title={title}>
      <ContactTags contact={contact} status={status} />
      <AppText tone="muted">{description}</AppText>
      {phone && (
        <Row wrap align="baseline">
          <AppText selectable variant="heading">
            {phone.number}
          </AppText>
          <AppText variant="small" tone="muted">
            {phone.free ? 'Free to call' : 'Call charges may apply'}
          </AppText>
        </Row>
      )}
      {text && (
        <AppText selectable variant="heading">
          {describeDial(text)}
        </AppText>
      )}
      {hours && <IconLine icon="schedule" text={hours.text} />}
      {publicFundsNote !== null && (
        <Notice tone="caution" icon="warning-amber" text={publicFundsNote} />
      )}
      <Row wrap>
        {phone && <DialButton dial={phone} about={title} look={look} />}
        {text && <DialButton dial={text} about={title} look={look} />}
        {url !== null && (
          <LinkButton grow label="Website" about={title} url={url} />
        )}
      </Row>
    </Card>
  );
}
