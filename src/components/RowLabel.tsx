import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { TintedTone } from '../assets/styles/theme';
import { AppText } from './AppText';
import { Column } from './Column';
import type { IconName } from './Icon';
import { IconSquare } from './IconSquare';
import { Row } from './Row';

export interface RowLabelProps {
  label: string;
  hint?: string;
  icon?: IconName;
  tone?: TintedTone;
}

/** The icon, title and subtitle at the start of a list row. */
export function RowLabel({
  label,
  hint,
  icon,
  tone,
}: RowLabelProps): ReactElement {
  return (
    <Row gap="m" style={styles.label}>
      {icon && <IconSquare name={icon} tone={tone} />}
      <Column fill>
        <AppText variant="strong">{label}</AppText>
        {hint !== undefined && (
          <AppText variant="small" tone="muted">
            {hint}
          </AppText>
        )}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  label: { flex: 1 },
});
