import formatCount from '../../utils/formatCount';
import EmptyState from '../EmptyState';

const GROUPS = {
  active: {
    noun: 'active site',
    otherStatus: 'decommissioned',
    emptyState: {
      icon: 'home-outline',
      title: 'No active installations',
      body: 'Scan a PMU to set one up. Decommissioned sites are under Past.',
    },
  },
  decommissioned: {
    noun: 'past site',
    otherStatus: 'active',
    emptyState: {
      icon: 'archive-outline',
      title: 'No past installations',
      body: 'A site that you decommission moves here and keeps its history.',
    },
  },
};

/** Explains an empty list. `filters` is the result of useSiteFilters. */
export default function NoMatchingSites({filters}) {
  const {noun, otherStatus, emptyState} = GROUPS[filters.status];
  const otherCount = filters.sitesByStatus[otherStatus].length;

  if (filters.query.trim() === '') {
    return <EmptyState tone="neutral" {...emptyState} />;
  }
  if (otherCount > 0) {
    return (
      <EmptyState
        tone="neutral"
        icon="search"
        title={`No matching ${noun}s`}
        action={{
          label: `Show ${formatCount(otherCount, GROUPS[otherStatus].noun)}`,
          variant: 'outlined',
          onPress: () => filters.setStatus(otherStatus),
        }}
      />
    );
  }
  return (
    <EmptyState
      tone="neutral"
      icon="search"
      title="No matching sites"
      body="Try part of a site name, serial or customer."
    />
  );
}
