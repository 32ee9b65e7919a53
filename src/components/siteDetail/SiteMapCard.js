import {useMemo} from 'react';

import {formatDate} from '../../utils/time';
import Card from '../Card';
import IconTile from '../IconTile';
import ListRow from '../ListRow';
import MapPanel from '../map/MapPanel';

export default function SiteMapCard({site}) {
  const sites = useMemo(() => [site], [site]);
  return (
    <Card padded={false}>
      <MapPanel sites={sites} />
      <ListRow
        left={<IconTile icon="location-outline" />}
        title={site.address}
        subtitle={`Installed ${formatDate(site.installedAt)}`}
      />
    </Card>
  );
}
