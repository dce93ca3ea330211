import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { FormPage } from '../../components/form/FormPage';
import { GuardedForm } from '../../components/form/GuardedForm';
import { Intro } from '../../components/Intro';
import {
  isOpen,
  type Application,
} from '../../domain/applications/application';
import { DeleteApplicationDialog } from '../applications/DeleteApplicationDialog';
import { OwnFundFields } from '../applications/OwnFundFields';
import { DetailsCard } from './DetailsCard';
import { EvidenceCard } from './EvidenceCard';
import { HistoryCard } from './HistoryCard';
import { NextStepCard } from './NextStepCard';
import { RejectionCard } from './RejectionCard';
import { ReminderCard } from './ReminderCard';
import { StatusPicker } from './StatusPicker';
import { useApplicationForm } from './useApplicationForm';

interface Props {
  application: Application;
}

export function ApplicationEditor({ application }: Props): ReactElement {
  const { form, guard, saveAndClose, moveTo, undo } =
    useApplicationForm(application);
  const [deleting, setDeleting] = useState(false);
  return (
    <GuardedForm form={form} guard={guard}>
      <FormPage
        footer={
          <Button
            label="Save"
            busy={saveAndClose.busy}
            onPress={saveAndClose.run}
          />
        }
      >
        <Intro title={application.name} text={application.provider} />
        <NextStepCard application={application} />
        <StatusPicker
          application={application}
          onMove={moveTo.run}
          onUndo={undo.run}
        />
        {application.status === 'rejected' && <RejectionCard />}
        <EvidenceCard application={application} />
        <DetailsCard />
        {isOpen(application.status) && (
          <ReminderCard application={application} />
        )}
        {application.bursaryId === null && (
          <Card title="The fund" icon="account-balance">
            <OwnFundFields />
          </Card>
        )}
        <HistoryCard history={application.history} />
        <Button
          label="Delete application"
          look="plain"
          tone="shortfall"
          icon="delete-outline"
          onPress={() => setDeleting(true)}
        />
      </FormPage>
      {deleting && (
        <DeleteApplicationDialog
          application={application}
          onClose={() => setDeleting(false)}
          onDeleted={guard.close}
        />
      )}
    </GuardedForm>
  );
}
