import {useDeferredValue, useMemo, useState} from 'react';
import {useSelector} from 'react-redux';

import {selectMatchingSites} from '../store/sites/siteSearch';
import {
  selectAllSites,
  selectAttentionSites,
} from '../store/sites/siteSelectors';

/**
 * The filters of Installations. `sitesByStatus` holds the sites that pass the
 * search and Needs attention; `status` selects the group to show.
 */
export default function useSiteFilters() {
  const [query, setQuery] = useState('');
  const [status, setStatus] = useState('active');
  const [isAttentionOnly, setIsAttentionOnly] = useState(false);
  const deferredQuery = useDeferredValue(query);
  const attentionCount = useSelector(
    state => selectAttentionSites(state).length,
  );
  const selectSites = isAttentionOnly ? selectAttentionSites : selectAllSites;
  const sites = useSelector(state =>
    selectMatchingSites(state, selectSites(state), deferredQuery),
  );
  const sitesByStatus = useMemo(() => groupByStatus(sites), [sites]);

  // The control is hidden at a count of 0, so it could not be switched off.
  if (isAttentionOnly && attentionCount === 0) {
    setIsAttentionOnly(false);
  }

  return {
    query,
    setQuery,
    status,
    setStatus,
    isAttentionOnly,
    setIsAttentionOnly,
    attentionCount,
    sitesByStatus,
  };
}

function groupByStatus(sites) {
  const sitesByStatus = {active: [], decommissioned: []};
  sites.forEach(site => sitesByStatus[site.status].push(site));
  return sitesByStatus;
}
