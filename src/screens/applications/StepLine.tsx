import type { ReactElement } from 'react';
import type { IconName } from '../../components/Icon';
import { IconLine } from '../../components/IconLine';
import { isUrgent, type NextStep } from '../../domain/applications/nextStep';
import { formatDay } from '../../domain/calendar';

interface Props {
  step: NextStep;
}

export const STEP_ICONS: Record<NextStep['kind'], IconName> = {
  dueSoon: 'alarm',
  chase: 'campaign',
  overdue: 'event-busy',
  prepare: 'checklist',
  wait: 'hourglass-empty',
  automatic: 'payments',
};

export function StepLine({ step }: Props): ReactElement {
  return (
    <>
      <IconLine
        strong
        icon={STEP_ICONS[step.kind]}
        text={step.text}
        tone={isUrgent(step) ? 'shortfall' : 'text'}
      />
      {step.kind === 'prepare' && step.on !== null && (
        <IconLine icon="event" text={`Due ${formatDay(step.on)}`} />
      )}
    </>
  );
}
