import {useMemo, useState} from 'react';
import {useSelector} from 'react-redux';

import {selectMatchingSites} from '../store/sites/siteSearch';
import {
  selectActiveSites,
  selectAttentionSites,
  selectPastSites,
} from '../store/sites/siteSelectors';

/** The search, segment and Needs attention state, and the `sites` to list. */
export default function useSiteFilters() {
  const [query, setQuery] = useState('');
  const [status, setStatus] = useState('active');
  const [isAttentionOnly, setIsAttentionOnly] = useState(false);

  const sitesByStatus = {
    active: useMatchingSites(selectActiveSites, query),
    decommissioned: useMatchingSites(selectPastSites, query),
  };
  const allAttentionSites = useMatchingSites(selectAttentionSites, query);
  const attentionSites = useMemo(
    () => allAttentionSites.filter(site => site.status === status),
    [allAttentionSites, status],
  );

  // The control is hidden at a count of 0, so it could not be switched off.
  if (isAttentionOnly && attentionSites.length === 0) {
    setIsAttentionOnly(false);
  }

  return {
    query,
    setQuery,
    status,
    setStatus,
    isAttentionOnly,
    setIsAttentionOnly,
    attentionCount: attentionSites.length,
    sitesByStatus,
    sites: isAttentionOnly ? attentionSites : sitesByStatus[status],
  };
}

function useMatchingSites(selectSites, query) {
  return useSelector(state =>
    selectMatchingSites(state, selectSites(state), query),
  );
}
