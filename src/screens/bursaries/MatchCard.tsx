import type { ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { CardTitle } from '../../components/CardTitle';
import { Column } from '../../components/Column';
import { IconLine } from '../../components/IconLine';
import { Tappable } from '../../components/Tappable';
import type { Match, Student } from '../../domain/funds/matching';
import {
  describeAmount,
  describeDeadline,
  matchReason,
} from '../../domain/funds/wording';
import { useStack } from '../../navigation/useStack';
import { FundConditions } from './FundConditions';
import { FundTags } from './FundTags';

interface Props {
  match: Match;
  student: Student;
}

export function MatchCard({
  match: { fund, fit },
  student,
}: Props): ReactElement {
  const navigation = useStack();
  return (
    <Tappable
      onPress={() => navigation.navigate('BursaryDetail', { fundId: fund.id })}
    >
      <Card>
        <CardTitle title={fund.name} subtitle={fund.provider} />
        <FundTags fund={fund} fit={fit} />
        <AppText variant="strong">{describeAmount(fund)}</AppText>
        <Column gap="xs">
          {fit !== 'unmet' && (
            <IconLine
              icon="check"
              text={`Matched on: ${matchReason(fund, student)}`}
            />
          )}
          <FundConditions fund={fund} profile={student.profile} />
          <IconLine icon="event" text={describeDeadline(fund)} />
        </Column>
      </Card>
    </Tappable>
  );
}
