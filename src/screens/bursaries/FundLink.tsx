import type { ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { LinkButton } from '../../components/LinkButton';
import type { Fund } from '../../domain/funds/fund';

interface Props {
  fund: Fund;
}

export function FundLink({ fund }: Props): ReactElement {
  return (
    <>
      {fund.linkIsHomePage && (
        <AppText variant="small" tone="muted">
          We have no direct link. Search their site for "{fund.name}".
        </AppText>
      )}
      <LinkButton label="Open provider page" about={fund.name} url={fund.url} />
    </>
  );
}
