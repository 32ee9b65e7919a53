import {useState} from 'react';

import {NFC_PROMPTS} from '../../constants/pmuMessages';
import showToast from '../../utils/showToast';
import Button from '../Button';
import PmuReadSheet from '../pmu/PmuReadSheet';

export default function ReadPmuButton({serial}) {
  const [isReading, setIsReading] = useState(false);

  function handleScanned({device}) {
    setIsReading(false);
    if (device.reading) {
      // Not 'success': the reading may show a fault or a reset.
      showToast(NFC_PROMPTS.read, 'info');
    } else {
      showToast('Blank PMU: apply the settings', 'warning');
    }
  }

  return (
    <>
      <Button
        compact
        variant="text"
        icon="radio-outline"
        label="Read PMU"
        onPress={() => setIsReading(true)}
      />
      <PmuReadSheet
        visible={isReading}
        expectedSerial={serial}
        onScanned={handleScanned}
        onDismiss={() => setIsReading(false)}
      />
    </>
  );
}
