import {useState} from 'react';

import {
  formatClockTime,
  normalizeClockTime,
  parseClockTime,
} from '../../utils/clockTime';
import TextField from '../form/TextField';
import IconButton from '../IconButton';
import TimePickerSheet from './TimePickerSheet';

const NOON = {hours: 12, minutes: 0};

/** A time that is typed on the numeric keypad or picked on a clock face. */
export default function PeakTimeField({
  form,
  name,
  label,
  pickerLabel,
  nextFieldName,
}) {
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function setTime(time) {
    form.setValue(name, formatClockTime(time), {
      shouldDirty: true,
      shouldTouch: true,
      shouldValidate: true,
    });
    setIsPickerOpen(false);
  }

  return (
    <>
      <TextField
        form={form}
        name={name}
        label={label}
        placeholder="hh:mm"
        inputMode="numeric"
        autoComplete="off"
        formatOnBlur={normalizeClockTime}
        nextFieldName={nextFieldName}
        right={
          <IconButton
            icon="time-outline"
            label={pickerLabel}
            color="textSecondary"
            onPress={() => setIsPickerOpen(true)}
          />
        }
      />
      {isPickerOpen && (
        <TimePickerSheet
          title={label}
          initialTime={parseClockTime(form.getValues(name)) ?? NOON}
          onConfirm={setTime}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
