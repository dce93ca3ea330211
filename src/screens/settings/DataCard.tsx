import { useState, type ReactElement } from 'react';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { LinkRow } from '../../components/LinkRow';
import { exportData } from '../../context/dataActions';
import { useStoreDispatch } from '../../hooks/useStore';
import { useTask } from '../../hooks/useTask';
import { DeleteAllDialog } from './DeleteAllDialog';

export function DataCard(): ReactElement {
  const dispatch = useStoreDispatch();
  const [deleting, setDeleting] = useState(false);
  const share = useTask(
    () => dispatch(exportData()),
    "We couldn't export your data. It is all still here, so please try again.",
  );
  return (
    <Card>
      <LinkRow
        icon="ios-share"
        label="Export data"
        hint="Everything you have saved, as a JSON file"
        onPress={share.run}
      />
      <Divider />
      <LinkRow
        icon="delete-outline"
        tone="shortfall"
        label="Delete all data"
        hint="Start again with nothing saved"
        onPress={() => setDeleting(true)}
      />
      {deleting && <DeleteAllDialog onClose={() => setDeleting(false)} />}
    </Card>
  );
}
