import type { ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { Bullets } from '../../components/Bullets';
import { Card } from '../../components/Card';
import { IconLine } from '../../components/IconLine';
import { Intro } from '../../components/Intro';
import { Page } from '../../components/Page';
import { useServices } from '../../context/ServicesContext';
import { fromCatalogue } from '../../domain/applications/tracking';
import { rowById } from '../../domain/catalogue';
import {
  conditionsToCheck,
  describeAmount,
  describeDeadline,
} from '../../domain/funds/wording';
import { countOf } from '../../domain/words';
import { useStoreSelector } from '../../hooks/useStore';
import type { ScreenProps } from '../../navigation/routes';
import { DocumentsCard } from './DocumentsCard';
import { FundLink } from './FundLink';
import { FundTags } from './FundTags';
import { TrackButton } from './TrackButton';

export function BursaryDetailScreen({
  route,
}: ScreenProps<'BursaryDetail'>): ReactElement {
  const fund = rowById(useServices().catalogue.funds, route.params.fundId);
  const conditions = conditionsToCheck(
    fund,
    useStoreSelector(state => state.profile),
  );
  const trackable = fromCatalogue(fund);
  return (
    <Page footer={<TrackButton fund={trackable} />}>
      <Intro title={fund.name} text={fund.provider} />
      <FundTags fund={fund} />
      <Card title={describeAmount(fund)} icon="payments">
        <IconLine icon="event" text={describeDeadline(fund)} />
        {fund.timingNote !== null && (
          <IconLine icon="schedule" text={fund.timingNote} />
        )}
        {fund.decisionWorkingDays !== null && (
          <IconLine
            icon="hourglass-empty"
            text={`A decision takes about ${countOf(fund.decisionWorkingDays, 'working day')}`}
          />
        )}
        <FundLink fund={fund} />
      </Card>
      <Card title="Who it is for" icon="people-outline">
        <AppText>{fund.eligibilityText}</AppText>
        {conditions.length > 0 && (
          <>
            <AppText variant="strong">Only if</AppText>
            <Bullets items={conditions} />
          </>
        )}
      </Card>
      {!fund.automatic && <DocumentsCard fund={trackable} />}
      <AppText variant="small" tone="muted">
        Amounts and rules change, so check with the provider before you rely on
        this.
      </AppText>
    </Page>
  );
}
