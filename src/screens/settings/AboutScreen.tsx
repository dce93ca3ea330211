import type { ReactElement } from 'react';
import { version } from '../../../app.json';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Intro } from '../../components/Intro';
import { Page } from '../../components/Page';
import { useServices } from '../../context/ServicesContext';
import { formatFullDate } from '../../domain/calendar';

export function AboutScreen(): ReactElement {
  const { compiledOn } = useServices().catalogue;
  return (
    <Page>
      <Intro title="Termpenny" text={`Version ${version}`} />
      <Card title="What is stored, and where" icon="lock-outline">
        <AppText tone="muted">
          Your profile, scans, applications, saved discounts and settings are
          kept in one file on this phone. It is left out of cloud backups, and
          nothing is sent anywhere unless you share it.
        </AppText>
        <AppText tone="muted">
          If you lose the phone or remove the app, they are gone. Export your
          data to keep a record.
        </AppText>
      </Card>
      <Card title="Funds, prices and helplines" icon="menu-book">
        <AppText tone="muted">
          Our catalogue was compiled from public pages on{' '}
          {formatFullDate(compiledOn)}, and changes only when you update the
          app. Some details will be out of date, so check with the provider.
        </AppText>
      </Card>
      <Card title="Information, not advice" icon="info-outline">
        <AppText tone="muted">
          Termpenny gives information, not financial advice. The Emergency tab
          lists advisers who can help you for free.
        </AppText>
      </Card>
    </Page>
  );
}
