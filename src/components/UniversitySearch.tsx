import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { KeyboardAvoidingView, Modal, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACE } from '../assets/styles/theme';
import { useReducedMotion } from '../context/MotionContext';
import { usePalette } from '../context/PaletteContext';
import { useServices } from '../context/ServicesContext';
import type { University } from '../domain/catalogue';
import { OTHER_UNIVERSITY, type UniversityChoice } from '../domain/profile';
import { search } from '../domain/search';
import { AppText } from './AppText';
import { Column } from './Column';
import { IconButton } from './IconButton';
import { LinkRow } from './LinkRow';
import { Row } from './Row';
import { SearchBox } from './SearchBox';

interface Props {
  onPick: (choice: UniversityChoice) => void;
  onDismiss: () => void;
}

interface Result {
  choice: UniversityChoice;
  hint: string;
}

const TITLE = 'Choose your university';
const OTHER: Result = {
  choice: OTHER_UNIVERSITY,
  hint: 'Mine is not on this list',
};

export function UniversitySearch({ onPick, onDismiss }: Props): ReactElement {
  const { catalogue } = useServices();
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const reducedMotion = useReducedMotion();
  const [query, setQuery] = useState('');
  const found = results(catalogue.universities, query);

  return (
    <Modal
      aria-label={TITLE}
      animationType={reducedMotion ? 'none' : 'slide'}
      onRequestClose={onDismiss}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[
          styles.page,
          { backgroundColor: palette.background, paddingTop: insets.top },
        ]}
      >
        <Column gap="s" style={styles.band}>
          <Row>
            <AppText role="heading" variant="heading" tone="accent" fill>
              {TITLE}
            </AppText>
            <IconButton icon="close" label="Close" onPress={onDismiss} />
          </Row>
          <SearchBox
            autoFocus
            label="Search universities"
            query={query}
            onChange={setQuery}
          />
        </Column>
        <FlashList
          // Before a search, the end of the list is too far to scroll.
          data={query === '' ? [OTHER, ...found] : [...found, OTHER]}
          keyExtractor={({ choice }) => choice.universityId ?? 'other'}
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={{ paddingBottom: insets.bottom }}
          renderItem={({ item }) => (
            <Column style={styles.band}>
              <LinkRow
                label={item.choice.universityName}
                hint={item.hint}
                onPress={() => onPick(item.choice)}
              />
            </Column>
          )}
        />
      </KeyboardAvoidingView>
    </Modal>
  );
}

function results(universities: University[], query: string): Result[] {
  return search(universities, query, ({ name, aliases, city }) => [
    name,
    city,
    ...aliases,
  ]).map(({ id, name, city }) => ({
    choice: { universityId: id, universityName: name },
    hint: city,
  }));
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  band: { paddingHorizontal: SPACE.l, paddingVertical: SPACE.s },
});
