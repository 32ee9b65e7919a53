import {formatDayAndTime} from '../../utils/time';
import IconTile from '../IconTile';
import ListRow from '../ListRow';

export default function SetupDraftRow({draft, onPress}) {
  const name = draft.siteValues.name.trim() || draft.device.serial;
  return (
    <ListRow
      left={<IconTile icon="create-outline" tone="accent" />}
      title={name}
      subtitle={`Unfinished setup · ${formatDayAndTime(draft.updatedAt)}`}
      onPress={onPress}
    />
  );
}
