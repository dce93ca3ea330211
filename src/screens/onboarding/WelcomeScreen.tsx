import { useCallback, useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { HelpNowButton } from '../../components/HelpNowButton';
import type { IconName } from '../../components/Icon';
import { Page } from '../../components/Page';
import { Spotlight } from '../../components/Spotlight';
import { StepBar } from '../../components/StepBar';
import { useAndroidBack } from '../../hooks/useAndroidBack';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { ScreenProps } from '../../navigation/routes';
import { useHeaderButton } from '../../navigation/useHeaderButton';

const CARDS: { icon: IconName; title: string; text: string }[] = [
  {
    icon: 'savings',
    title: 'See where you stand',
    text: 'Four quick steps show whether your money covers the month, and where it leaks.',
  },
  {
    icon: 'school',
    title: 'Find money you could claim',
    text: 'We match you to bursaries and hardship funds, and keep each application on track.',
  },
  {
    icon: 'lock',
    title: 'It all stays on your phone',
    text: 'No account and no bank login. Nothing you enter is sent anywhere.',
  },
];

export function WelcomeScreen({
  navigation,
}: ScreenProps<'Welcome'>): ReactElement {
  const [index, setIndex] = useState(0);
  const card = CARDS[index];
  const openProfile = useCallback(
    () => navigation.navigate('ProfileSetup'),
    [navigation],
  );
  const next =
    index === CARDS.length - 1 ? openProfile : () => setIndex(index + 1);

  useHeaderButton('Skip', openProfile);
  useAndroidBack(index > 0 ? () => setIndex(index - 1) : undefined);
  useAnnouncement(`${card.title}. ${card.text}`);

  return (
    <Page
      footer={
        <>
          <Button repeatable label="Next" onPress={next} />
          <HelpNowButton />
        </>
      }
    >
      <StepBar step={index + 1} of={CARDS.length} />
      <Spotlight {...card} />
    </Page>
  );
}
