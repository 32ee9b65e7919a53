import Card from '../Card';
import SerialField from '../pmu/SerialField';

/** Offers the serial for correction when it is why the server rejected `item`. */
export default function RefusedSerialCard({form, item}) {
  const {code, fieldErrors} = item.lastError;
  if (code !== 'serial_in_use' && !fieldErrors?.pmuSerial) {
    return null;
  }
  return (
    <Card>
      <SerialField
        form={form}
        hint="Check the unit's label. After a change, apply the settings to that PMU."
      />
    </Card>
  );
}
