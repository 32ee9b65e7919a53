import {useState} from 'react';

import Button from '../Button';
import DiscardDialog from '../form/DiscardDialog';

export default function HeaderDiscardButton({onDiscard}) {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        compact
        variant="text"
        label="Discard"
        aria-label="Discard draft"
        onPress={() => setIsConfirming(true)}
      />
      <DiscardDialog
        visible={isConfirming}
        title="Discard your draft?"
        body="The site keeps its saved settings. Nothing is written to the PMU."
        onConfirm={onDiscard}
        onDismiss={() => setIsConfirming(false)}
      />
    </>
  );
}
