import { useState, type ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ListPage } from '../../components/ListPage';
import { Page } from '../../components/Page';
import { Spotlight } from '../../components/Spotlight';
import { selectOverview } from '../../context/applicationsSlice';
import {
  STATUS_NAMES,
  type Application,
} from '../../domain/applications/application';
import type { Entry } from '../../domain/applications/overview';
import { useStoreSelector } from '../../hooks/useStore';
import type { ScreenProps } from '../../navigation/routes';
import { ApplicationRow } from './ApplicationRow';
import { DeleteApplicationDialog } from './DeleteApplicationDialog';
import { TotalsCard } from './TotalsCard';

/** A group's heading, or one of its applications. */
type ListItem = string | Entry;

export function ApplicationsScreen({
  navigation,
}: ScreenProps<'Applications'>): ReactElement {
  const overview = useStoreSelector(selectOverview);
  const [toDelete, setToDelete] = useState<Application | null>(null);
  const items = overview.groups.flatMap<ListItem>(({ status, entries }) => [
    STATUS_NAMES[status],
    ...entries,
  ]);
  const addFund = (
    <Button
      label="Add a fund of your own"
      look="outlined"
      icon="add"
      onPress={() => navigation.navigate('AddFund')}
    />
  );

  function renderItem({ item }: { item: ListItem }): ReactElement {
    if (typeof item === 'string') {
      return (
        <AppText role="heading" variant="heading" tone="muted">
          {item}
        </AppText>
      );
    }
    return (
      <ApplicationRow
        entry={item}
        onDelete={() => setToDelete(item.application)}
      />
    );
  }

  if (items.length === 0) {
    return (
      <Page>
        <Spotlight
          icon="fact-check"
          title="No applications yet"
          text="Track a fund, and you will always know the next thing to do."
        >
          <Button
            label="See bursaries"
            onPress={() => navigation.popTo('Tabs', { screen: 'Bursaries' })}
          />
          {addFund}
        </Spotlight>
      </Page>
    );
  }
  return (
    <>
      <ListPage
        data={items}
        keyExtractor={item =>
          typeof item === 'string' ? item : item.application.id
        }
        getItemType={item => typeof item}
        renderItem={renderItem}
        ListHeaderComponent={<TotalsCard overview={overview} />}
        ListFooterComponent={addFund}
      />
      {toDelete && (
        <DeleteApplicationDialog
          application={toDelete}
          onClose={() => setToDelete(null)}
        />
      )}
    </>
  );
}
