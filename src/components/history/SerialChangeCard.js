import EntryCard from './EntryCard';
import SerialRow from './SerialRow';

export default function SerialChangeCard({entry}) {
  return (
    <EntryCard>
      <SerialRow label="Old PMU" serial={entry.previousPmuSerial} />
      <SerialRow label="New PMU" serial={entry.pmuSerial} />
    </EntryCard>
  );
}
