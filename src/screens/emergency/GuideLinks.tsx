import type { ReactElement } from 'react';
import { Card } from '../../components/Card';
import { Column } from '../../components/Column';
import type { IconName } from '../../components/Icon';
import { LinkRow } from '../../components/LinkRow';
import { useServices } from '../../context/ServicesContext';
import { useStack } from '../../navigation/useStack';

const ICONS: Partial<Record<string, IconName>> = {
  'no-food': 'restaurant',
  'late-loan': 'schedule',
  rent: 'house',
  debt: 'mail-outline',
  'ask-university': 'school',
};

export function GuideLinks(): ReactElement {
  const navigation = useStack();
  const { guides } = useServices().catalogue;
  return (
    <Card title="What to do, step by step">
      <Column gap="xs">
        {guides.map(({ id, title }) => (
          <LinkRow
            key={id}
            icon={ICONS[id]}
            label={title}
            onPress={() => navigation.navigate('Guide', { guideId: id })}
          />
        ))}
      </Column>
    </Card>
  );
}
