import {useEffect} from 'react';
import {useController, useWatch} from 'react-hook-form';

import {TARIFF_LABELS} from '../../constants/settings';
import Card from '../Card';
import FormField from '../form/FormField';
import SegmentedControl from '../SegmentedControl';
import FieldPair from './FieldPair';
import PeakHoursBar from './PeakHoursBar';
import PeakTimeField from './PeakTimeField';

const TARIFF_OPTIONS = Object.entries(TARIFF_LABELS).map(([value, label]) => ({
  value,
  label,
}));

export default function TariffFields({form}) {
  const {field} = useController({control: form.control, name: 'tariffMode'});
  return (
    <Card>
      <FormField label="Tariff">
        <SegmentedControl
          label="Tariff"
          options={TARIFF_OPTIONS}
          value={field.value}
          onChange={field.onChange}
        />
      </FormField>
      {field.value === 'timeOfUse' && <PeakFields form={form} />}
    </Card>
  );
}

function PeakFields({form}) {
  const {control, getFieldState, trigger} = form;
  const [peakStart, peakEnd] = useWatch({
    control,
    name: ['peakStart', 'peakEnd'],
  });

  // The error for equal times is on peakEnd, but a new peakStart also clears it.
  useEffect(() => {
    if (getFieldState('peakEnd').invalid) {
      trigger('peakEnd');
    }
  }, [peakStart, getFieldState, trigger]);

  return (
    <>
      <FieldPair>
        <PeakTimeField
          form={form}
          name="peakStart"
          label="Peak starts"
          pickerLabel="Pick the start time"
          nextFieldName="peakEnd"
        />
        <PeakTimeField
          form={form}
          name="peakEnd"
          label="Peak ends"
          pickerLabel="Pick the end time"
        />
      </FieldPair>
      <PeakHoursBar peakStart={peakStart} peakEnd={peakEnd} />
    </>
  );
}
