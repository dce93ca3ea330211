import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { TextField } from '../../components/form/TextField';
import { IconButton } from '../../components/IconButton';
import { changeApplication } from '../../context/applicationsSlice';
import { checkLine } from '../../domain/applications/checks';
import type { ApplicationDraft } from '../../domain/applications/draft';
import { addEvidence } from '../../domain/applications/evidence';
import { useStoreDispatch } from '../../hooks/useStore';
import { useTask } from '../../hooks/useTask';

interface Props {
  applicationId: string;
}

export function NewDocumentField({ applicationId }: Props): ReactElement {
  const dispatch = useStoreDispatch();
  const { getValues, resetField, trigger } = useFormContext<ApplicationDraft>();
  const add = useTask(async () => {
    if (await trigger('newDocument')) {
      await dispatch(
        changeApplication(applicationId, current =>
          addEvidence(current, getValues('newDocument')),
        ),
      );
      resetField('newDocument');
    }
  }, "We couldn't add that document. Please try again.");

  return (
    <TextField
      name="newDocument"
      label="Add a document"
      check={checkLine}
      onSubmitEditing={() => add.run()}
      trailing={
        <IconButton icon="add" label="Add to checklist" onPress={add.run} />
      }
    />
  );
}
