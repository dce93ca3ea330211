import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE, TOUCH_TARGET } from '../../assets/styles/theme';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Tappable } from '../../components/Tappable';
import type { Listing } from '../../domain/discounts';
import { useStack } from '../../navigation/useStack';
import { DiscountFacts } from './DiscountFacts';
import { SaveStar } from './SaveStar';

interface Props {
  listing: Listing;
}

export function DiscountCard({ listing }: Props): ReactElement {
  const navigation = useStack();
  const { id, title, discount } = listing;
  return (
    <View>
      <Tappable
        onPress={() => navigation.navigate('DiscountDetail', { id, title })}
      >
        <Card>
          <AppText variant="heading" style={styles.title}>
            {title}
          </AppText>
          <DiscountFacts discount={discount} />
        </Card>
      </Tappable>
      {/* Over the card rather than in it, so that a screen reader can reach both. */}
      <View style={styles.star}>
        <SaveStar discount={listing} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  title: { marginRight: TOUCH_TARGET - SPACE.m },
  star: { position: 'absolute', top: SPACE.xs, right: SPACE.xs },
});
