import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import type { Scan } from '../../domain/scan/scan';
import {
  countsOtherCosts,
  OTHER_COSTS_LEFT_OUT,
} from '../../domain/scan/workings';
import { useStack } from '../../navigation/useStack';

interface Props {
  scan: Scan;
  isLatest: boolean;
}

export function Caveats({ scan, isLatest }: Props): ReactElement {
  const navigation = useStack();
  return (
    <>
      {scan.totalIncome === 0 && (
        <Notice
          tone="caution"
          icon="warning-amber"
          text="This scan has no income. If nothing is coming in, Emergency shows who can help now."
        />
      )}
      {!countsOtherCosts(scan) && (
        <Notice text={OTHER_COSTS_LEFT_OUT}>
          {isLatest && (
            <Button
              label="Add other costs"
              look="outlined"
              onPress={() =>
                navigation.navigate('Scan', { startAt: 'otherCosts' })
              }
            />
          )}
        </Notice>
      )}
    </>
  );
}
