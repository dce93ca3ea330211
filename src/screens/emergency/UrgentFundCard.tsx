import type { ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Column } from '../../components/Column';
import { IconLine } from '../../components/IconLine';
import { fromCatalogue } from '../../domain/applications/tracking';
import type { Fund } from '../../domain/funds/fund';
import { describeAmount } from '../../domain/funds/wording';
import type { Profile } from '../../domain/profile';
import { FundConditions } from '../bursaries/FundConditions';
import { FundLink } from '../bursaries/FundLink';
import { FundTags } from '../bursaries/FundTags';
import { TrackButton } from '../bursaries/TrackButton';

interface Props {
  fund: Fund;
  profile: Profile | null;
}

export function UrgentFundCard({ fund, profile }: Props): ReactElement {
  return (
    <Card title={fund.name} icon="volunteer-activism">
      <FundTags fund={fund} />
      <AppText tone="muted">{fund.eligibilityText}</AppText>
      <Column gap="xs">
        <IconLine icon="school" text={fund.provider} />
        <IconLine icon="payments" text={describeAmount(fund)} />
        <FundConditions fund={fund} profile={profile} />
      </Column>
      <FundLink fund={fund} />
      <TrackButton fund={fromCatalogue(fund)} />
    </Card>
  );
}
