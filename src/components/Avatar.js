import getInitials from '../utils/getInitials';
import AppText from './AppText';
import IconTile from './IconTile';
import Tile from './Tile';

const TEXT_VARIANTS = {md: 'bodyStrong', lg: 'title'};

export default function Avatar({name, size = 'md'}) {
  const initials = getInitials(name);
  if (!initials) {
    return <IconTile icon="person" tone="accent" size={size} />;
  }
  return (
    <Tile tone="accent" size={size}>
      <AppText
        variant={TEXT_VARIANTS[size]}
        color="accent"
        allowFontScaling={false}>
        {initials}
      </AppText>
    </Tile>
  );
}
