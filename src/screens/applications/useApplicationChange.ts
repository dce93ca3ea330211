import {
  changeApplication,
  type ApplicationChange,
} from '../../context/applicationsSlice';
import { useInstantSave } from '../../hooks/useInstantSave';

export function useApplicationChange(
  id: string,
): (change: ApplicationChange) => void {
  const save = useInstantSave();
  return change => save(changeApplication(id, change));
}
