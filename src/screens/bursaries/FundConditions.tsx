import type { ReactElement } from 'react';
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
  return conditions.length > 0 ? (
    <IconLine icon="help-outline" text={`Only if: ${conditions.join('. ')}`} />
  ) : null;
}
