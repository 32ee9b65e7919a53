import useAnnouncement from '../../hooks/useAnnouncement';
import EmptyState from '../EmptyState';
import LaunchLayout from './LaunchLayout';

/** A full-screen error. Takes EmptyState's props. */
export default function LaunchError({title, ...emptyStateProps}) {
  useAnnouncement(title);
  return (
    <LaunchLayout>
      <EmptyState tone="error" title={title} {...emptyStateProps} />
    </LaunchLayout>
  );
}
