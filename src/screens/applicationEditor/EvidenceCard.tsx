import type { ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { CheckRow } from '../../components/CheckRow';
import { Column } from '../../components/Column';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Row';
import { ShareBudgetButton } from '../../components/ShareBudgetButton';
import { selectLatestScan } from '../../context/scansSlice';
import type { Application } from '../../domain/applications/application';
import {
  removeEvidence,
  tickEvidence,
} from '../../domain/applications/evidence';
import { useStoreSelector } from '../../hooks/useStore';
import { useApplicationChange } from '../applications/useApplicationChange';
import { NewDocumentField } from './NewDocumentField';

interface Props {
  application: Application;
}

export function EvidenceCard({
  application: { id, evidence },
}: Props): ReactElement {
  const change = useApplicationChange(id);
  const scan = useStoreSelector(selectLatestScan);
  return (
    <Card title="Evidence" icon="description">
      {evidence.some(item => item.suggested) && (
        <AppText variant="small" tone="muted">
          We have no list for this fund, so we suggest what hardship funds
          usually ask for.
        </AppText>
      )}
      {evidence.map(({ label, ready, suggested }) => (
        <Row key={label} gap="xs">
          <Column fill>
            <CheckRow
              label={label}
              hint={suggested ? 'Suggested' : undefined}
              checked={ready}
              onChange={checked =>
                change(current => tickEvidence(current, label, checked))
              }
            />
          </Column>
          <IconButton
            icon="close"
            tone="muted"
            label={`Remove ${label}`}
            onPress={() => change(current => removeEvidence(current, label))}
          />
        </Row>
      ))}
      <NewDocumentField applicationId={id} />
      {scan && <ShareBudgetButton scan={scan} />}
    </Card>
  );
}
