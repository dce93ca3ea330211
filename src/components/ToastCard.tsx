import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE, type TintedTone } from '../assets/styles/theme';
import { usePalette } from '../context/PaletteContext';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { Row } from './Row';

interface Props {
  message?: string;
  icon: IconName;
  tone: TintedTone;
  onDismiss: () => void;
}

export function ToastCard({
  message,
  icon,
  tone,
  onDismiss,
}: Props): ReactElement {
  const palette = usePalette();
  return (
    <Row
      gap="m"
      style={[
        styles.card,
        { backgroundColor: palette.card, borderColor: palette.border },
      ]}
    >
      <View style={[styles.edge, { backgroundColor: palette[tone] }]} />
      <View style={[styles.circle, { backgroundColor: palette.tints[tone] }]}>
        <Icon name={icon} tone={tone} />
      </View>
      <AppText variant="label" fill>
        {message}
      </AppText>
      <IconButton
        icon="close"
        tone="muted"
        label="Dismiss message"
        onPress={onDismiss}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  card: {
    width: '92%',
    paddingVertical: SPACE.s,
    paddingLeft: SPACE.l,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    overflow: 'hidden',
    boxShadow: '0 6px 16px rgba(0, 0, 0, 0.16)',
  },
  edge: { position: 'absolute', left: 0, top: 0, bottom: 0, width: 4 },
  circle: { padding: SPACE.s, borderRadius: RADIUS.pill },
});
