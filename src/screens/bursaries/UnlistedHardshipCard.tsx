import type { ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { LinkButton } from '../../components/LinkButton';
import { useServices } from '../../context/ServicesContext';
import { unlistedHardshipFund } from '../../domain/applications/tracking';
import { universityById } from '../../domain/catalogue';
import type { UniversityChoice } from '../../domain/profile';
import { TrackButton } from './TrackButton';

interface Props {
  choice: UniversityChoice;
}

export function UnlistedHardshipCard({ choice }: Props): ReactElement {
  const { catalogue } = useServices();
  const fund = unlistedHardshipFund(
    choice,
    universityById(catalogue, choice.universityId),
  );
  return (
    <Card title="Ask about a hardship fund" icon="volunteer-activism">
      <AppText tone="muted">
        Most universities run one, though we don't list one that fits you. Ask
        student services, or search their site for "hardship fund" or "financial
        support".
      </AppText>
      {fund.url !== null && (
        <LinkButton label="Open university site" url={fund.url} />
      )}
      <TrackButton fund={fund} />
    </Card>
  );
}
