import {useSelector} from 'react-redux';

import {PMU_MESSAGES} from '../../constants/pmuMessages';
import {selectSiteById} from '../../store/records/recordSelectors';
import PmuMessage from './PmuMessage';

/** Names the site `siteId` and its PMU, followed by the sentence `advice`. */
export default function SerialInUseMessage({siteId, advice}) {
  const site = useSelector(state => selectSiteById(state, siteId));
  return (
    site && (
      <PmuMessage
        icon="home-outline"
        tone="warning"
        title={PMU_MESSAGES.serialInUse.title}
        body={`${site.pmuSerial} is installed at ${site.name}. ${advice}`}
      />
    )
  );
}
