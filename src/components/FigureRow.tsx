import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Tone } from '../assets/styles/theme';
import { AppText } from './AppText';
import { Column } from './Column';
import { Row } from './Row';

interface Props {
  label: string;
  detail?: string;
  figure: string;
  tone?: Tone;
  total?: boolean;
}

/** A label and its amount, read out together. */
export function FigureRow({
  label,
  detail,
  figure,
  tone,
  total,
}: Props): ReactElement {
  return (
    <Row accessible gap="m" align="flex-start">
      <Column fill>
        <AppText variant={total ? 'strong' : 'body'}>{label}</AppText>
        {detail !== undefined && (
          <AppText variant="small" tone="muted">
            {detail}
          </AppText>
        )}
      </Column>
      <AppText
        variant={total ? 'heading' : 'strong'}
        tone={tone}
        style={styles.figure}
      >
        {figure}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  figure: { maxWidth: '60%', textAlign: 'right' },
});
