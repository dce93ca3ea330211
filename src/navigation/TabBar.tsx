import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { SPACE } from '../assets/styles/theme';
import { AppText } from '../components/AppText';
import { Icon, type IconName } from '../components/Icon';
import { Tappable } from '../components/Tappable';
import { usePalette } from '../context/PaletteContext';

const ICONS: Record<string, IconName> = {
  Home: 'home',
  Bursaries: 'school',
  Discounts: 'local-offer',
  Emergency: 'support',
};

/** Takes its own room below the screen, so it never covers content. */
export function TabBar({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  const palette = usePalette();
  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        {
          backgroundColor: palette.card,
          borderColor: palette.border,
          marginBottom: insets.bottom + SPACE.s,
        },
      ]}
    >
      {state.routes.map(({ key, name }, index) => {
        const selected = index === state.index;
        const tone = selected ? 'accent' : 'muted';
        return (
          <Tappable
            key={key}
            // iOS has no trait for a tab, so VoiceOver would not call it a control.
            role={Platform.OS === 'ios' ? 'button' : 'tab'}
            aria-selected={selected}
            accessibilityShowsLargeContentViewer
            accessibilityLargeContentTitle={name}
            onPress={() => navigation.navigate(name)}
            style={[
              styles.tab,
              selected && { backgroundColor: palette.tints.accent },
            ]}
          >
            <Icon name={ICONS[name]} tone={tone} size={24} />
            <AppText
              variant="caption"
              tone={tone}
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {name}
            </AppText>
          </Tappable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignSelf: 'center',
    width: '92%',
    marginTop: SPACE.xs,
    padding: SPACE.xs,
    borderRadius: 32,
    borderWidth: 1,
  },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    paddingVertical: 6,
    paddingHorizontal: SPACE.xs,
    borderRadius: 28,
  },
});
