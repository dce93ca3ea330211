import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE } from '../assets/styles/theme';
import { usePalette } from '../context/PaletteContext';
import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconSquare } from './IconSquare';
import { Row } from './Row';

interface Props {
  title?: string;
  icon?: IconName;
  children: ReactNode;
}

export function Card({ title, icon, children }: Props): ReactElement {
  const palette = usePalette();
  return (
    <View
      style={[
        styles.card,
        { backgroundColor: palette.card, borderColor: palette.border },
      ]}
    >
      {title !== undefined && (
        <Row gap="m">
          {icon && <IconSquare name={icon} />}
          <AppText role="heading" variant="heading" fill>
            {title}
          </AppText>
        </Row>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: SPACE.m,
    padding: SPACE.l,
    borderRadius: RADIUS.card,
    borderWidth: StyleSheet.hairlineWidth,
  },
});
