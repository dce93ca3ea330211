import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACE } from '../assets/styles/theme';

interface PagePadding {
  paddingTop: number;
  paddingLeft: number;
  paddingRight: number;
  paddingBottom: number;
}

/** A page's margins, clear of notches and the home bar. In a tab, the tab bar clears the home bar. */
export function usePagePadding(): PagePadding {
  const insets = useSafeAreaInsets();
  const inTab = useContext(BottomTabBarHeightContext) !== undefined;
  return {
    paddingTop: SPACE.s,
    paddingLeft: SPACE.l + insets.left,
    paddingRight: SPACE.l + insets.right,
    paddingBottom: SPACE.l + (inTab ? 0 : insets.bottom),
  };
}
