import { useCallback, useRef, useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import type { ScrollView } from 'react-native';
import { Button } from '../../components/Button';
import { FormPage } from '../../components/form/FormPage';
import { GuardedForm } from '../../components/form/GuardedForm';
import { Intro } from '../../components/Intro';
import { Row } from '../../components/Row';
import { StepBar } from '../../components/StepBar';
import { saveScan, selectLatestScan } from '../../context/scansSlice';
import { useServices } from '../../context/ServicesContext';
import {
  blankDraft,
  toBudget,
  toDraft,
  type BudgetDraft,
} from '../../domain/scan/draft';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useStoreDispatch, useStoreSelector } from '../../hooks/useStore';
import { useTask } from '../../hooks/useTask';
import type { ScreenProps } from '../../navigation/routes';
import { useHeaderButton } from '../../navigation/useHeaderButton';
import { FoodStep } from './FoodStep';
import { IncomeStep } from './IncomeStep';
import { RentStep } from './RentStep';
import { SubscriptionsStep } from './SubscriptionsStep';

const STEPS = [
  {
    name: 'income',
    title: 'What comes in?',
    text: 'Enter it the way you are paid. Leave blank what you do not get.',
  },
  { name: 'rent', title: 'What is your rent?', text: 'Just your own share.' },
  {
    name: 'food',
    title: 'What goes on food?',
    text: 'Shopping, takeaways and lunches. A good guess is fine.',
  },
  {
    name: 'subscriptions',
    title: 'Any subscriptions?',
    text: 'Tap yours, and check each price.',
  },
] as const;

const FOOD_STEP = STEPS.findIndex(step => step.name === 'food');

export function ScanScreen({
  navigation,
  route,
}: ScreenProps<'Scan'>): ReactElement {
  const dispatch = useStoreDispatch();
  const prices = useServices().catalogue.subscriptionPrices;
  const lastScan = useStoreSelector(selectLatestScan);
  const [defaultValues] = useState(() =>
    lastScan ? toDraft(lastScan, prices) : blankDraft(),
  );
  const form = useForm<BudgetDraft>({ defaultValues });

  const addingOtherCosts = route.params?.startAt === 'otherCosts';
  const [index, setIndex] = useState(addingOtherCosts ? FOOD_STEP : 0);
  const step = STEPS[index];
  const isLast = index === STEPS.length - 1;
  const scroll = useRef<ScrollView>(null);

  function goTo(stepIndex: number): void {
    form.clearErrors();
    setIndex(stepIndex);
    scroll.current?.scrollTo({ y: 0, animated: false });
  }

  const back = index > 0 ? () => goTo(index - 1) : undefined;
  const guard = useLeaveGuard({
    unsaved: form.formState.isDirty,
    onBack: back,
  });

  // Submitting checks only the fields on screen, so each step is checked as it is left.
  const next = form.handleSubmit(() => goTo(index + 1));
  const finish = useTask(
    form.handleSubmit(async draft => {
      await dispatch(
        saveScan(toBudget(draft, prices), { completing: addingOtherCosts }),
      );
      guard.release();
      navigation.popTo('ScanResult');
    }),
    "We couldn't save your scan. Your answers are still here, so please try again.",
  );

  useHeaderButton(
    'Not now',
    useCallback(
      () => navigation.popTo('Tabs', { screen: 'Home' }),
      [navigation],
    ),
  );
  useAnnouncement(`Step ${index + 1} of ${STEPS.length}. ${step.title}`);

  return (
    <GuardedForm form={form} guard={guard}>
      <FormPage
        scrollRef={scroll}
        footer={
          <Row wrap>
            {back && (
              <Button repeatable label="Back" look="outlined" onPress={back} />
            )}
            <Button
              grow
              repeatable={!isLast}
              label={isLast ? 'See my result' : 'Next'}
              busy={finish.busy}
              onPress={isLast ? finish.run : next}
            />
          </Row>
        }
      >
        <StepBar step={index + 1} of={STEPS.length} />
        <Intro title={step.title} text={step.text} />
        {step.name === 'income' && <IncomeStep autoFocus={!lastScan} />}
        {step.name === 'rent' && <RentStep autoFocus={!lastScan} />}
        {step.name === 'food' && (
          <FoodStep autoFocus={!lastScan} addingOtherCosts={addingOtherCosts} />
        )}
        {step.name === 'subscriptions' && <SubscriptionsStep />}
      </FormPage>
    </GuardedForm>
  );
}
