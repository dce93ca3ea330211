import { useEffect, useState, type ReactElement } from 'react';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { ListPage } from '../../components/ListPage';
import { showToast } from '../../components/showToast';
import { deleteScan, loadAllScans } from '../../context/scansSlice';
import { formatFullDate } from '../../domain/calendar';
import type { Scan } from '../../domain/scan/scan';
import { useStoreDispatch, useStoreSelector } from '../../hooks/useStore';
import { useTask } from '../../hooks/useTask';
import { FirstScanPrompt } from '../home/FirstScanPrompt';
import { ScanRow } from './ScanRow';

export function ScanHistoryScreen(): ReactElement {
  const dispatch = useStoreDispatch();
  const scans = useStoreSelector(state => state.scans);
  const [toDelete, setToDelete] = useState<Scan | null>(null);

  useEffect(() => {
    dispatch(loadAllScans()).catch(() =>
      showToast("We couldn't load your older scans.", 'error'),
    );
  }, [dispatch]);

  const remove = useTask((scan: Scan) => {
    setToDelete(null);
    return dispatch(deleteScan(scan.id));
  }, "We couldn't delete that scan. Please try again.");

  return (
    <>
      <ListPage
        data={scans}
        keyExtractor={scan => scan.id}
        renderItem={({ item }) => (
          <ScanRow scan={item} onDelete={() => setToDelete(item)} />
        )}
        ListEmptyComponent={FirstScanPrompt}
      />
      {toDelete && (
        <ConfirmDialog
          title="Delete this scan?"
          message={`Your scan from ${formatFullDate(toDelete.scannedOn)} will be gone for good.`}
          confirmLabel="Delete"
          onConfirm={() => remove.run(toDelete)}
          onCancel={() => setToDelete(null)}
        />
      )}
    </>
  );
}
