import type { ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { LinkButton } from '../../components/LinkButton';
import { selectToday } from '../../context/clockSlice';
import type { Application } from '../../domain/applications/application';
import {
  nextStep,
  workingDaysToDecide,
  type NextStep,
} from '../../domain/applications/nextStep';
import { countOf } from '../../domain/words';
import { useStoreSelector } from '../../hooks/useStore';
import { STEP_ICONS } from '../applications/StepLine';

interface Props {
  application: Application;
}

export function NextStepCard({ application }: Props): ReactElement | null {
  const step = nextStep(application, useStoreSelector(selectToday));
  const link =
    application.url === null ? null : (
      <LinkButton label="Open provider page" url={application.url} />
    );
  if (!step) {
    return link;
  }
  return (
    <Card title={step.text} icon={STEP_ICONS[step.kind]}>
      <AppText tone="muted">{advice(step, application)}</AppText>
      {link}
    </Card>
  );
}

function advice({ kind }: NextStep, application: Application): string {
  const wait = countOf(workingDaysToDecide(application), 'working day');
  switch (kind) {
    case 'prepare':
    case 'dueSoon':
      return 'Send every document with your application. Missing evidence holds up a decision.';
    case 'automatic':
      return 'There is no form to send. If you meet the conditions and it has not arrived, ask the provider.';
    case 'overdue':
      return 'If they give you more time, change your deadline below.';
    case 'chase':
      return 'Ask whether they have everything they need, and when you will hear. Quote your reference if you have one.';
    case 'wait':
      return application.decisionWorkingDays === null
        ? `We don't know how long this fund takes, so we allow ${wait}.`
        : `This fund takes about ${wait} to decide.`;
  }
}
