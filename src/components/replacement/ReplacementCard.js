import Icon from '../Icon';
import IconTile from '../IconTile';
import ListCard from '../ListCard';
import ListRow from '../ListRow';
import DeviceRow from '../pmu/DeviceRow';

/** The outgoing PMU above the incoming `device`, which is null until chosen. */
export default function ReplacementCard({
  previousLabel,
  previousSerial,
  device,
  onClearDevice,
}) {
  return (
    <ListCard>
      <DeviceRow
        label={previousLabel}
        tone="neutral"
        device={{serial: previousSerial, reading: null}}
      />
      {device ? (
        <DeviceRow label="New PMU" device={device} />
      ) : (
        <ListRow
          left={<IconTile icon="help" />}
          title="New PMU"
          subtitle="Not scanned yet"
        />
      )}
      {device && (
        <ListRow
          left={<Icon name="swap-horizontal" color="accent" />}
          title="Choose another PMU"
          titleColor="accent"
          chevron={false}
          onPress={onClearDevice}
        />
      )}
    </ListCard>
  );
}
