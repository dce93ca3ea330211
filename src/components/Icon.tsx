import {
  MaterialIcons,
  type MaterialIconsIconName,
} from '@react-native-vector-icons/material-icons/static';
import type { ReactElement } from 'react';
import type { Tone } from '../assets/styles/theme';
import { usePalette } from '../context/PaletteContext';

export type IconName = MaterialIconsIconName;

interface Props {
  name: IconName;
  tone?: Tone;
  size?: number;
}

/** Always decoration: the words beside it, or its button's name, carry the meaning. */
export function Icon({
  name,
  tone = 'accent',
  size = 20,
}: Props): ReactElement {
  const palette = usePalette();
  return (
    <MaterialIcons aria-hidden name={name} size={size} color={palette[tone]} />
  );
}
