import type { ReactElement } from 'react';
import { Intro } from '../../components/Intro';
import { Page } from '../../components/Page';
import { useServices } from '../../context/ServicesContext';
import { rowById } from '../../domain/catalogue';
import type { ScreenProps } from '../../navigation/routes';
import { AreaPicker } from './AreaPicker';
import { NumberedStep } from './NumberedStep';
import { useUkMinute } from './useUkMinute';

export function GuideScreen({ route }: ScreenProps<'Guide'>): ReactElement {
  const guide = rowById(useServices().catalogue.guides, route.params.guideId);
  const ukMinute = useUkMinute();
  return (
    <Page>
      <Intro
        title={guide.title}
        text="Take one step at a time. These point you to help, and are not financial or legal advice."
      />
      <AreaPicker />
      {guide.steps.map((step, index) => (
        <NumberedStep
          key={step.title}
          number={index + 1}
          step={step}
          ukMinute={ukMinute}
        />
      ))}
    </Page>
  );
}
