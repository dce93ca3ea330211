import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Tone } from '../assets/styles/theme';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';

interface Props {
  icon: IconName;
  label: string;
  onPress: () => void;
  tone?: Tone;
}

export function IconButton({
  icon,
  label,
  onPress,
  tone,
}: Props): ReactElement {
  return (
    <Tappable
      aria-label={label}
      onPress={() => onPress()}
      style={styles.button}
    >
      <Icon name={icon} tone={tone} size={24} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center' },
});
