import Icon from './Icon';
import Tile from './Tile';

const ICON_SIZES = {sm: 'md', md: 'md', lg: 'lg', xl: 'xl'};

export default function IconTile({icon, tone = 'neutral', size = 'md'}) {
  return (
    <Tile tone={tone} size={size}>
      <Icon name={icon} size={ICON_SIZES[size]} color={tone} />
    </Tile>
  );
}
