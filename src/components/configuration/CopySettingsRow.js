import {memo} from 'react';
import {useSelector} from 'react-redux';

import {pickSettings} from '../../pmu/settings';
import {
  selectCustomerById,
  selectSiteConfiguration,
} from '../../store/records/recordSelectors';
import {formatSettingsLine} from '../../utils/settingsText';
import ListRow from '../ListRow';
import StatusChip from '../StatusChip';

function CopySettingsRow({site, onSelect}) {
  const configuration = useSelector(state =>
    selectSiteConfiguration(state, site.id),
  );
  const customer = useSelector(state =>
    selectCustomerById(state, site.customerId),
  );

  // A site can arrive in an earlier page of a download than its other records.
  if (!configuration) {
    return null;
  }
  return (
    <ListRow
      title={site.name}
      subtitle={[customer?.name, formatSettingsLine(configuration)]
        .filter(Boolean)
        .join('\n')}
      right={site.status === 'decommissioned' && <StatusChip label="Past" />}
      onPress={() => onSelect(pickSettings(configuration))}
    />
  );
}

export default memo(CopySettingsRow);
