import type { ReactElement } from 'react';
import { Bullets } from '../../components/Bullets';
import { IconLine } from '../../components/IconLine';
import type { Fund } from '../../domain/funds/fund';
import { conditionsToCheck } from '../../domain/funds/wording';
import type { ProfileAnswers } from '../../domain/profile';

interface Props {
  fund: Fund;
  profile: ProfileAnswers | null;
}

export function FundConditions({ fund, profile }: Props): ReactElement | null {
  const conditions = conditionsToCheck(fund, profile);
  if (conditions.length === 0) {
    return null;
  }
  if (conditions.length === 1) {
    return <IconLine icon="help-outline" text={`Only if: ${conditions[0]}`} />;
  }
  return (
    <IconLine icon="help-outline" text="Only if:">
      <Bullets small items={conditions} />
    </IconLine>
  );
}
