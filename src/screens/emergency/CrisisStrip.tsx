import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { RADIUS, SPACE } from '../../assets/styles/theme';
import { AppText } from '../../components/AppText';
import { Tappable } from '../../components/Tappable';
import { usePalette } from '../../context/PaletteContext';
import { useServices } from '../../context/ServicesContext';
import { rowById } from '../../domain/catalogue';
import { describeDial } from '../../domain/emergency/dialling';
import { Dialler } from './Dialler';

const LINES = [
  { id: 'emergency-999', name: 'In danger', tone: 'shortfall' },
  { id: 'samaritans', name: 'Samaritans', tone: 'accent' },
  { id: 'shout', name: 'Shout', tone: 'accent' },
] as const;

// The strip never scrolls away, so at the largest text sizes it must leave room for the rest.
const LARGEST_TEXT = 1.6;
// Fits "Samaritans" on one line, and three abreast on the smallest phone.
const LINE_WIDTH = 86;

/** The three lines that are always open, one tap each. */
export function CrisisStrip(): ReactElement {
  const { contacts } = useServices().catalogue;
  const palette = usePalette();
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.strip}>
      {LINES.map(({ id, name, tone }) => {
        const { phone, text } = rowById(contacts, id);
        const dial = phone ?? text;
        return (
          dial && (
            <Dialler key={id} dial={dial}>
              {start => (
                <Tappable
                  onPress={start}
                  style={[
                    styles.line,
                    {
                      flexBasis: LINE_WIDTH * Math.min(fontScale, LARGEST_TEXT),
                      backgroundColor: palette.tints[tone],
                      borderColor: palette[tone],
                    },
                  ]}
                >
                  <AppText
                    variant="label"
                    tone={tone}
                    centred
                    maxFontSizeMultiplier={LARGEST_TEXT}
                  >
                    {name}
                  </AppText>
                  <AppText
                    variant="caption"
                    centred
                    maxFontSizeMultiplier={LARGEST_TEXT}
                  >
                    {describeDial(dial)}
                  </AppText>
                </Tappable>
              )}
            </Dialler>
          )
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  line: {
    flexGrow: 1,
    paddingVertical: 6,
    paddingHorizontal: SPACE.xs,
    borderRadius: RADIUS.field,
    borderWidth: 1,
  },
});
