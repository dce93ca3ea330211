import type { ReactElement } from 'react';
import { selectApplication } from '../../context/applicationsSlice';
import { useStoreSelector } from '../../hooks/useStore';
import type { ScreenProps } from '../../navigation/routes';
import { ApplicationEditor } from './ApplicationEditor';

export function ApplicationEditorScreen({
  route,
}: ScreenProps<'ApplicationEditor'>): ReactElement | null {
  const application = useStoreSelector(state =>
    selectApplication(state, route.params.applicationId),
  );
  // It is missing only for the moment between being deleted and this screen closing.
  return application ? (
    <ApplicationEditor key={application.id} application={application} />
  ) : null;
}
