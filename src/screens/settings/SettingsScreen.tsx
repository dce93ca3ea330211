import type { ReactElement } from 'react';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { FormPage } from '../../components/form/FormPage';
import { LinkRow } from '../../components/LinkRow';
import { useStoreSelector } from '../../hooks/useStore';
import type { ScreenProps } from '../../navigation/routes';
import { AlertsCard } from './AlertsCard';
import { DataCard } from './DataCard';
import { MonthStartRow } from './MonthStartRow';

export function SettingsScreen({
  navigation,
}: ScreenProps<'Settings'>): ReactElement {
  const universityName = useStoreSelector(
    state => state.profile?.universityName,
  );
  return (
    <FormPage>
      <Card>
        <LinkRow
          icon="person-outline"
          label="Edit profile"
          hint={universityName ?? 'Not filled in yet'}
          onPress={() => navigation.navigate('ProfileEditor')}
        />
        <Divider />
        <MonthStartRow />
      </Card>
      <AlertsCard />
      <DataCard />
      <Card>
        <LinkRow
          icon="info-outline"
          label="About Termpenny"
          onPress={() => navigation.navigate('About')}
        />
      </Card>
    </FormPage>
  );
}
