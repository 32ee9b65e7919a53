import useAnnouncement from '../../hooks/useAnnouncement';
import formatCount from '../../utils/formatCount';
import AppText from '../AppText';
import IconTile from '../IconTile';
import ListCard from '../ListCard';
import ListRow from '../ListRow';

export default function SiteSuggestions({sites, onSelect}) {
  const hasSites = sites.length > 0;
  const title = `${formatCount(sites.length, 'site')} with a matching serial`;
  useAnnouncement(hasSites && title);

  return (
    hasSites && (
      <>
        <AppText role="heading" variant="captionStrong" color="textSecondary">
          {title}
        </AppText>
        <ListCard>
          {sites.map(site => (
            <ListRow
              key={site.id}
              left={<IconTile icon="home-outline" tone="accent" />}
              title={site.name}
              subtitle={site.pmuSerial}
              subtitleVariant="mono"
              onPress={() => onSelect(site)}
            />
          ))}
        </ListCard>
      </>
    )
  );
}
