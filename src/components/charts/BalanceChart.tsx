import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line, Rect } from 'react-native-svg';
import { usePalette } from '../../context/PaletteContext';
import { formatDay } from '../../domain/calendar';
import type { Scan } from '../../domain/scan/scan';
import { describeBalance } from '../../domain/scan/summary';
import { listOf } from '../../domain/words';
import { AppText } from '../AppText';
import { balanceTone } from '../balanceTone';
import { Column } from '../Column';
import { balanceBars, barLabel } from './balanceBars';

interface Props {
  /** Oldest first. */
  scans: Scan[];
}

const HEIGHT = 96;
const BAR_PERCENT = 9;

/** A surplus stands above the zero line and a shortfall hangs below it. */
export function BalanceChart({ scans }: Props): ReactElement {
  const palette = usePalette();
  const { zero, bars } = balanceBars(
    scans.map(scan => scan.shortfall),
    HEIGHT,
  );
  const columnPercent = 100 / scans.length;
  const sentence = `Your scans show ${listOf(scans.map(scan => `${describeBalance(scan.shortfall)} on ${formatDay(scan.scannedOn)}`))}.`;
  return (
    <Column accessible role="img" aria-label={sentence} gap="s">
      <Svg width="100%" height={HEIGHT}>
        {scans.map((scan, index) => (
          <Rect
            key={scan.id}
            {...bars[index]}
            x={`${(index + 0.5) * columnPercent - BAR_PERCENT / 2}%`}
            width={`${BAR_PERCENT}%`}
            rx={3}
            fill={palette[balanceTone(scan.shortfall)]}
          />
        ))}
        <Line x1={0} x2="100%" y1={zero} y2={zero} stroke={palette.outline} />
      </Svg>
      <View style={styles.labels}>
        {scans.map(scan => (
          <Column key={scan.id} fill>
            <AppText
              variant="caption"
              tone={balanceTone(scan.shortfall)}
              centred
              numberOfLines={1}
              adjustsFontSizeToFit
              style={styles.amount}
            >
              {barLabel(scan.shortfall)}
            </AppText>
            <AppText variant="caption" tone="muted" centred>
              {formatDay(scan.scannedOn)}
            </AppText>
          </Column>
        ))}
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  labels: { flexDirection: 'row' },
  amount: { letterSpacing: -0.5 },
});
