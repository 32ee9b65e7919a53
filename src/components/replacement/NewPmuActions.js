import {useState} from 'react';

import useNfcAvailability from '../../hooks/useNfcAvailability';
import Button from '../Button';
import EnterSerialButton from '../pmu/EnterSerialButton';
import PmuReadSheet from '../pmu/PmuReadSheet';
import SerialSheet from './SerialSheet';

/** The two ways to identify the new PMU. Unmount it after `onChosen(device)`. */
export default function NewPmuActions({onChosen}) {
  const hasNfc = useNfcAvailability() !== 'unsupported';
  const [openSheetName, setOpenSheetName] = useState(null);
  const openSerialSheet = () => setOpenSheetName('serial');
  const closeSheet = () => setOpenSheetName(null);

  return (
    <>
      {hasNfc && (
        <Button
          icon="radio"
          label="Scan new PMU"
          onPress={() => setOpenSheetName('scan')}
        />
      )}
      <EnterSerialButton onPress={openSerialSheet} />
      <PmuReadSheet
        requiresUnassigned
        visible={openSheetName === 'scan'}
        onScanned={({device}) => onChosen(device)}
        onDismiss={closeSheet}
      />
      <SerialSheet
        visible={openSheetName === 'serial'}
        onSubmit={onChosen}
        onDismiss={closeSheet}
      />
    </>
  );
}
