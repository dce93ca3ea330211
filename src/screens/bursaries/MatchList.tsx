import type { ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Column } from '../../components/Column';
import { LinkRow } from '../../components/LinkRow';
import { ListPage } from '../../components/ListPage';
import { Notice } from '../../components/Notice';
import { Spotlight } from '../../components/Spotlight';
import type { Student } from '../../domain/funds/matching';
import { countOf } from '../../domain/words';
import { TrackerLink } from '../applications/TrackerLink';
import { useStack } from '../../navigation/useStack';
import { FundFilters } from './FundFilters';
import { MatchCard } from './MatchCard';
import { UnlistedHardshipCard } from './UnlistedHardshipCard';
import { ALL_MATCHES, ALL_NATIONAL, useFundSearch } from './useFundSearch';

interface Props {
  student: Student;
}

export function MatchList({ student }: Props): ReactElement {
  const navigation = useStack();
  const { filter, setFilter, results, hasHardshipFund } =
    useFundSearch(student);
  const showsAllNational = filter.scope === 'allNational';
  const offersHardship =
    !hasHardshipFund && !showsAllNational && filter.type !== 'grant';
  const hardshipCard = offersHardship ? (
    <UnlistedHardshipCard choice={student.profile} />
  ) : null;
  const needsHomeNation =
    student.profile.homeNation === null &&
    student.profile.feeStatus === 'home' &&
    results.some(({ fund }) => fund.homeNations.length > 0);
  const broaden = (): void => setFilter(ALL_NATIONAL);

  return (
    <ListPage
      // A new list, so that it starts at the top.
      key={String(showsAllNational)}
      data={results}
      keyExtractor={match => match.fund.id}
      renderItem={({ item }) => <MatchCard match={item} student={student} />}
      ListHeaderComponent={
        <Column gap="m">
          <Card>
            <TrackerLink />
            {needsHomeNation && (
              <LinkRow
                icon="place"
                label="Add your home nation"
                hint="Some of these funds depend on it"
                onPress={() => navigation.navigate('ProfileEditor')}
              />
            )}
          </Card>
          <FundFilters filter={filter} onChange={setFilter} />
          {showsAllNational && (
            <Notice text="These are all the national funds we know, including ones your profile does not meet.">
              <Button
                label="Back to my matches"
                look="outlined"
                onPress={() => setFilter(ALL_MATCHES)}
              />
            </Notice>
          )}
          {results.length > 0 && hardshipCard}
          {results.length > 0 && (
            <AppText variant="small" tone="muted">
              {countOf(results.length, 'fund')}. "Likely" means that it fits
              your profile, not that you will get it.
            </AppText>
          )}
        </Column>
      }
      ListEmptyComponent={
        <>
          <Spotlight
            icon="search-off"
            title="No funds match"
            text="None of the funds we know fits your profile and these filters."
          >
            <Button label="Show all national funds" onPress={broaden} />
          </Spotlight>
          {hardshipCard}
        </>
      }
      ListFooterComponent={
        results.length > 0 && !showsAllNational ? (
          <Button
            label="Show all national funds"
            look="outlined"
            onPress={broaden}
          />
        ) : null
      }
    />
  );
}
