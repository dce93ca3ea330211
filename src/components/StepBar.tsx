import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../context/PaletteContext';
import { Row } from './Row';

interface Props {
  /** Counted from 1. */
  step: number;
  of: number;
}

export function StepBar({ step, of }: Props): ReactElement {
  const palette = usePalette();
  return (
    <Row
      accessible
      role="progressbar"
      aria-label={`Step ${step} of ${of}`}
      aria-valuemin={0}
      aria-valuemax={of}
      aria-valuenow={step}
    >
      {Array.from({ length: of }, (_, index) => (
        <View
          key={index}
          style={[
            styles.segment,
            { backgroundColor: index < step ? palette.accent : palette.border },
          ]}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  segment: { flex: 1, height: 6, borderRadius: 3 },
});
