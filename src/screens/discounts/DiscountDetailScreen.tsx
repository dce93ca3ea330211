import type { ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { LinkButton } from '../../components/LinkButton';
import { Page } from '../../components/Page';
import { Row } from '../../components/Row';
import { useServices } from '../../context/ServicesContext';
import type { ScreenProps } from '../../navigation/routes';
import { DiscountFacts } from './DiscountFacts';
import { SaveStar } from './SaveStar';

export function DiscountDetailScreen({
  route: { params },
}: ScreenProps<'DiscountDetail'>): ReactElement {
  const discount = useServices().catalogue.discounts.find(
    ({ id }) => id === params.id,
  );
  return (
    <Page
      footer={
        discount && (
          <LinkButton label="Open offer" look="filled" url={discount.url} />
        )
      }
    >
      <Row>
        <AppText role="heading" variant="title" fill>
          {params.title}
        </AppText>
        <SaveStar discount={params} />
      </Row>
      <Card>
        <DiscountFacts discount={discount} />
      </Card>
      <AppText variant="small" tone="muted">
        Offers change, so check the terms before you pay. Termpenny earns
        nothing from them.
      </AppText>
    </Page>
  );
}
