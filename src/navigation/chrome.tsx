import type { Theme } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { FONTS, type Palette } from '../assets/styles/theme';
import { LinkOpener } from '../context/LinkOpener';
import { ScreenBoundary } from '../screens/recovery/ScreenBoundary';

/** The header that the stack and the tabs share. */
export const HEADER_OPTIONS = {
  headerTitleAlign: 'center',
  headerShadowVisible: false,
  headerTitleStyle: { fontFamily: FONTS.bold, fontSize: 18 },
} as const;

export function screenLayout({
  children,
}: {
  children: ReactElement;
}): ReactElement {
  return (
    <ScreenBoundary>
      <LinkOpener>{children}</LinkOpener>
    </ScreenBoundary>
  );
}

export function navigationTheme(palette: Palette): Theme {
  return {
    dark: palette.dark,
    colors: {
      primary: palette.accent,
      background: palette.background,
      card: palette.background,
      text: palette.accent,
      border: palette.border,
      notification: palette.shortfall,
    },
    fonts: {
      regular: { fontFamily: FONTS.regular, fontWeight: 'normal' },
      medium: { fontFamily: FONTS.semiBold, fontWeight: 'normal' },
      bold: { fontFamily: FONTS.bold, fontWeight: 'normal' },
      heavy: { fontFamily: FONTS.bold, fontWeight: 'normal' },
    },
  };
}
