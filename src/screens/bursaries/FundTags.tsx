import type { ReactElement } from 'react';
import type { TintedTone } from '../../assets/styles/theme';
import { Row } from '../../components/Row';
import { Tag } from '../../components/Tag';
import { selectApplicationFor } from '../../context/applicationsSlice';
import { STATUS_NAMES } from '../../domain/applications/application';
import { FUND_TYPE_NAMES, type Fund } from '../../domain/funds/fund';
import type { Fit } from '../../domain/funds/matching';
import { useStoreSelector } from '../../hooks/useStore';

interface Props {
  fund: Fund;
  fit?: Fit;
}

const FIT_TAGS: Record<Fit, { label: string; tone: TintedTone }> = {
  likely: { label: 'Likely', tone: 'surplus' },
  possible: { label: 'Possible', tone: 'muted' },
  unmet: { label: 'Your profile does not meet this', tone: 'shortfall' },
};

export function FundTags({ fund, fit }: Props): ReactElement {
  const status = useStoreSelector(
    state => selectApplicationFor(state, fund.id)?.status,
  );
  // "Grant" would contradict "Loan".
  const showsType = !(fund.repayable && fund.type === 'grant');
  return (
    <Row wrap gap="xs">
      {fit && <Tag {...FIT_TAGS[fit]} />}
      {showsType && <Tag label={FUND_TYPE_NAMES[fund.type]} />}
      {fund.repayable && <Tag label="Loan: you repay it" tone="caution" />}
      {fund.automatic && <Tag label="Automatic: no need to apply" />}
      {status && (
        <Tag
          label={`Tracked: ${STATUS_NAMES[status].toLowerCase()}`}
          tone="accent"
        />
      )}
    </Row>
  );
}
