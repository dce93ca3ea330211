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
  /** Makes it a checkbox. */
  checked?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  tone,
  checked,
}: Props): ReactElement {
  return (
    <Tappable
      role={checked === undefined ? 'button' : 'checkbox'}
      aria-label={label}
      aria-checked={checked}
      onPress={onPress}
      style={styles.button}
    >
      <Icon name={icon} tone={tone} size={24} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center' },
});
