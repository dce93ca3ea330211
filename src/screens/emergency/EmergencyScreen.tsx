import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SPACE } from '../../assets/styles/theme';
import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { Page } from '../../components/Page';
import { SECTIONS } from '../../domain/emergency/contacts';
import { usePagePadding } from '../../hooks/usePagePadding';
import { AreaPicker } from './AreaPicker';
import { CrisisStrip } from './CrisisStrip';
import { GuideLinks } from './GuideLinks';
import { HelpSection, SECTION_NAMES } from './HelpSection';
import { useSectionJumps } from './useSectionJumps';
import { useUkMinute } from './useUkMinute';

/** Reads only the bundled catalogue, so it works with no connection and no database. */
export function EmergencyScreen(): ReactElement {
  const padding = usePagePadding();
  const ukMinute = useUkMinute();
  const { scrollRef, anchor, jumpTo } = useSectionJumps();
  return (
    <>
      <View style={{ ...padding, paddingBottom: SPACE.s }}>
        <CrisisStrip />
      </View>
      <Page scrollRef={scrollRef}>
        <ChipRow>
          {SECTIONS.map(section => (
            <Chip
              key={section}
              label={SECTION_NAMES[section].short}
              onPress={() => jumpTo(section)}
            />
          ))}
        </ChipRow>
        <GuideLinks />
        <AreaPicker />
        {SECTIONS.map(section => (
          <HelpSection
            key={section}
            section={section}
            ukMinute={ukMinute}
            {...anchor(section)}
          />
        ))}
      </Page>
    </>
  );
}
