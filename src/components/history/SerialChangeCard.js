import Card from '../Card';
import SerialRow from './SerialRow';

export default function SerialChangeCard({entry}) {
  return (
    <Card>
      <SerialRow label="Old PMU" serial={entry.previousPmuSerial} />
      <SerialRow label="New PMU" serial={entry.pmuSerial} />
    </Card>
  );
}
