import type { ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconLine } from '../../components/IconLine';
import { LinkButton } from '../../components/LinkButton';
import { Notice } from '../../components/Notice';
import { Row } from '../../components/Row';
import type { Contact } from '../../domain/emergency/contacts';
import { describeDial } from '../../domain/emergency/dialling';
import { openingStatus } from '../../domain/emergency/openingHours';
import { ContactTags } from './ContactTags';
import { Dialler } from './Dialler';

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
        {phone && (
          <Dialler dial={phone}>
            {start => (
              <Button
                grow
                label="Call"
                about={title}
                icon="call"
                look={look}
                onPress={start}
              />
            )}
          </Dialler>
        )}
        {text && (
          <Dialler dial={text}>
            {start => (
              <Button
                grow
                label="Text"
                about={title}
                icon="sms"
                look={look}
                onPress={start}
              />
            )}
          </Dialler>
        )}
        {url !== null && (
          <LinkButton grow label="Website" about={title} url={url} />
        )}
      </Row>
    </Card>
  );
}
