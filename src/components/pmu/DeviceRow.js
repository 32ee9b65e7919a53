import formatPmuLabel from '../../utils/formatPmuLabel';
import IconTile from '../IconTile';
import ListRow from '../ListRow';
import PmuStatusChip from '../site/PmuStatusChip';

/** A ListCard row with the serial of `device`, and its reading if it has one. */
export default function DeviceRow({label, device, tone = 'accent'}) {
  const {serial, reading} = device;

  return (
    <ListRow
      left={<IconTile icon="hardware-chip-outline" tone={tone} />}
      title={label}
      subtitle={formatPmuLabel(serial, reading?.model)}
      subtitleVariant="mono"
      badge={reading && <PmuStatusChip status={reading.status} />}
    />
  );
}
