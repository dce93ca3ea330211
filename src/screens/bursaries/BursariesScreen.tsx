import { createSelector } from '@reduxjs/toolkit';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Page } from '../../components/Page';
import { Spotlight } from '../../components/Spotlight';
import { selectToday } from '../../context/clockSlice';
import { selectLatestScan } from '../../context/scansSlice';
import type { State } from '../../context/store';
import type { Student } from '../../domain/funds/matching';
import { useStoreSelector } from '../../hooks/useStore';
import { useStack } from '../../navigation/useStack';
import { TrackerLink } from '../applications/TrackerLink';
import { MatchList } from './MatchList';

const selectStudent = createSelector(
  [(state: State) => state.profile, selectLatestScan, selectToday],
  (profile, scan, today): Student | null =>
    profile && {
      profile,
      isShort: scan !== undefined && scan.shortfall < 0,
      today,
    },
);

export function BursariesScreen(): ReactElement {
  const navigation = useStack();
  const student = useStoreSelector(selectStudent);
  if (student) {
    return <MatchList student={student} />;
  }
  return (
    <Page>
      <Card>
        <TrackerLink />
      </Card>
      <Spotlight
        icon="school"
        title="Find funds that fit you"
        text="Tell us your university and course, and we will match you. It takes a minute."
      >
        <Button
          label="Complete your profile"
          onPress={() => navigation.navigate('ProfileEditor')}
        />
      </Spotlight>
    </Page>
  );
}
