import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../assets/styles/theme';
import { usePalette } from '../context/PaletteContext';
import { AppText } from './AppText';
import { Column } from './Column';
import { Icon, type IconName } from './Icon';

interface Props {
  icon: IconName;
  title: string;
  text: string;
  /** What to do next. */
  children?: ReactNode;
}

/** One message in the middle of the page: a welcome, a problem, or nothing here yet. */
export function Spotlight({
  icon,
  title,
  text,
  children,
}: Props): ReactElement {
  const accent = { backgroundColor: usePalette().accent };
  return (
    <View style={styles.spotlight}>
      <View style={styles.picture}>
        <View style={[styles.outerRing, accent]} />
        <View style={[styles.innerRing, accent]} />
        <View style={[styles.square, accent]}>
          <Icon name={icon} tone="onAccent" size={34} />
        </View>
      </View>
      <AppText role="heading" variant="title" centred>
        {title}
      </AppText>
      <AppText tone="muted" centred style={styles.text}>
        {text}
      </AppText>
      {children !== undefined && (
        <Column gap="s" style={styles.actions}>
          {children}
        </Column>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  spotlight: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.s,
    paddingVertical: SPACE.l,
  },
  picture: {
    width: 148,
    height: 148,
    marginBottom: SPACE.m,
    alignItems: 'center',
    justifyContent: 'center',
  },
  outerRing: {
    position: 'absolute',
    width: 148,
    height: 148,
    borderRadius: 74,
    opacity: 0.08,
  },
  innerRing: {
    position: 'absolute',
    width: 110,
    height: 110,
    borderRadius: 55,
    opacity: 0.13,
  },
  square: {
    width: 66,
    height: 66,
    borderRadius: 21,
    alignItems: 'center',
    justifyContent: 'center',
    transform: [{ rotate: '-6deg' }],
  },
  text: { maxWidth: 320 },
  actions: { minWidth: 230, maxWidth: '100%', marginTop: SPACE.m },
});
