import {useState} from 'react';
import {TimePicker} from 'react-native-paper-dates';

import BottomSheet from '../BottomSheet';
import Button from '../Button';

const DIGIT_FONT_SIZE = 44;

// The library's own TimePickerModal is wider than a 320-point screen.
export default function TimePickerSheet({
  title,
  initialTime,
  onConfirm,
  onDismiss,
}) {
  const [time, setTime] = useState(initialTime);
  const [focusedUnit, setFocusedUnit] = useState('hours');

  function handleChange({hours, minutes, focused = focusedUnit}) {
    setTime({hours, minutes});
    setFocusedUnit(focused);
  }

  return (
    <BottomSheet
      visible
      title={title}
      onDismiss={onDismiss}
      footer={<Button label="Set time" onPress={() => onConfirm(time)} />}>
      <TimePicker
        use24HourClock
        inputType="picker"
        inputFontSize={DIGIT_FONT_SIZE}
        hours={time.hours}
        minutes={time.minutes}
        focused={focusedUnit}
        onFocusInput={setFocusedUnit}
        onChange={handleChange}
      />
    </BottomSheet>
  );
}
