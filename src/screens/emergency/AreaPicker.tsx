import { useState, type ReactElement } from 'react';
import { choicesOf } from '../../components/choice';
import { ChoiceDialog } from '../../components/ChoiceDialog';
import { Labelled } from '../../components/Labelled';
import { Tile } from '../../components/Tile';
import { areaChosen } from '../../context/emergencySlice';
import { AREA_NAMES, AREAS } from '../../domain/emergency/contacts';
import { useStoreDispatch } from '../../hooks/useStore';
import { useWhereabouts } from './useWhereabouts';

const LABEL = 'Showing help for';

export function AreaPicker(): ReactElement {
  const dispatch = useStoreDispatch();
  const { area } = useWhereabouts();
  const [choosing, setChoosing] = useState(false);
  return (
    <Labelled label={LABEL} hint="Hours are UK time. Bank holidays may differ.">
      <Tile
        label={LABEL}
        icon="place"
        value={AREA_NAMES[area]}
        onPress={() => setChoosing(true)}
      />
      {choosing && (
        <ChoiceDialog
          label="Where do you live now?"
          choices={choicesOf(AREAS, AREA_NAMES)}
          value={area}
          onChange={chosen => dispatch(areaChosen(chosen))}
          onClose={() => setChoosing(false)}
        />
      )}
    </Labelled>
  );
}
