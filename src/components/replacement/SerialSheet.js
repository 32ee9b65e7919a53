import {useStore} from 'react-redux';

import useSerialForm from '../../hooks/useSerialForm';
import {selectActiveSiteBySerial} from '../../store/sites/siteSelectors';
import BottomSheet from '../BottomSheet';
import Button from '../Button';
import SerialField from '../pmu/SerialField';

/** Takes the typed serial of a PMU that is on no active site. */
export default function SerialSheet({visible, onSubmit, onDismiss}) {
  const store = useStore();
  const form = useSerialForm();

  const submitSerial = form.handleSubmit(({serial}) => {
    const site = selectActiveSiteBySerial(store.getState(), serial);
    if (site) {
      form.setError('serial', {
        message: `This PMU is already installed at ${site.name}`,
      });
    } else {
      onSubmit({serial, reading: null});
    }
  });

  return (
    <BottomSheet
      visible={visible}
      title="Enter serial"
      onDismiss={onDismiss}
      footer={<Button label="Continue" onPress={submitSerial} />}>
      <SerialField autoFocus form={form} onSubmitEditing={submitSerial} />
    </BottomSheet>
  );
}
