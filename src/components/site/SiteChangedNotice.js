import {useState} from 'react';
import {useSelector} from 'react-redux';

import {selectCustomerName} from '../../store/sites/siteSummary';
import {hasCoordinates} from '../../utils/coordinates';
import Notice from '../Notice';

function describeChanges(openedSite, site, customerName) {
  const isChanged = name => site[name] !== openedSite[name];
  return [
    isChanged('name') && `The name is now “${site.name}”.`,
    isChanged('address') && `The address is now “${site.address}”.`,
    isChanged('customerId') && `The customer is now “${customerName}”.`,
    ['lat', 'lng'].some(isChanged) &&
      (hasCoordinates(site) ? 'It has a new pin.' : 'The pin was removed.'),
  ].filter(Boolean);
}

/** Says how `site` has changed since this component mounted. */
export default function SiteChangedNotice({site, hidden}) {
  const [openedSite] = useState(site);
  const customerName = useSelector(state =>
    selectCustomerName(state, site.customerId),
  );
  const changes = describeChanges(openedSite, site, customerName);

  if (hidden || changes.length === 0) {
    return null;
  }
  return (
    <Notice
      tone="warning"
      icon="git-compare-outline"
      title="Site changed by another installer"
      body={`${changes.join(' ')} Only the fields that you edit will be saved.`}
    />
  );
}
