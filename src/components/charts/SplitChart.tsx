import type { ReactElement } from 'react';
import Svg, { Rect } from 'react-native-svg';
import { usePalette } from '../../context/PaletteContext';
import { formatPence, sum } from '../../domain/money';
import type { MonthlyFigure } from '../../domain/scan/workings';
import { listOf } from '../../domain/words';
import { Column } from '../Column';
import { FigureRow } from '../FigureRow';

interface Props {
  figures: MonthlyFigure[];
}

const BAR_HEIGHT = 10;
const SMALLEST_VISIBLE_PERCENT = 1.5;

/** Each outgoing as its share of the whole. */
export function SplitChart({ figures }: Props): ReactElement {
  const palette = usePalette();
  const total = sum(figures.map(figure => figure.monthly));
  const sentence = `Each month you spend ${listOf(figures.map(({ name, monthly }) => `${formatPence(monthly)} on ${name.toLowerCase()}`))}.`;
  return (
    <Column accessible role="img" aria-label={sentence} gap="m">
      {figures.map(({ name, monthly }) => (
        <Column key={name} gap="xs">
          <FigureRow label={name} figure={formatPence(monthly)} />
          <Svg width="100%" height={BAR_HEIGHT}>
            <Rect
              width="100%"
              height={BAR_HEIGHT}
              rx={3}
              fill={palette.tints.muted}
            />
            <Rect
              width={`${Math.max(SMALLEST_VISIBLE_PERCENT, (100 * monthly) / total)}%`}
              height={BAR_HEIGHT}
              rx={3}
              fill={palette.accent}
            />
          </Svg>
        </Column>
      ))}
    </Column>
  );
}
