import type { ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { IconLine } from '../../components/IconLine';
import { Row } from '../../components/Row';
import { Tag } from '../../components/Tag';
import { DISCOUNT_CATEGORY_NAMES, type Discount } from '../../domain/discounts';
import { formatPounds } from '../../domain/money';

interface Props {
  /** Undefined for a saved discount that has left the catalogue. */
  discount: Discount | undefined;
}

export function DiscountFacts({ discount }: Props): ReactElement {
  if (!discount) {
    return (
      <AppText tone="muted">
        We no longer list this offer. It may have ended.
      </AppText>
    );
  }
  const { category, offer, eligibility, typicalSaving, savingPer } = discount;
  return (
    <>
      <Row wrap gap="xs">
        <Tag label={DISCOUNT_CATEGORY_NAMES[category]} />
        {typicalSaving !== null && (
          <Tag
            tone="surplus"
            label={`Typically saves ${formatPounds(typicalSaving)} a ${savingPer}`}
          />
        )}
      </Row>
      <AppText>{offer}</AppText>
      <IconLine icon="people-outline" text={eligibility} />
    </>
  );
}
