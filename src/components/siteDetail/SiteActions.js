import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useDispatch} from 'react-redux';

import {shareSetupRecord} from '../../store/sites/shareSetupRecord';
import showToast from '../../utils/showToast';
import Button from '../Button';
import IconTile from '../IconTile';
import ListCard from '../ListCard';
import ListRow from '../ListRow';
import DecommissionDialog from './DecommissionDialog';

export default function SiteActions({site}) {
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  async function handleShare() {
    try {
      await dispatch(shareSetupRecord(site.id));
    } catch {
      showToast("Couldn't share. Try again.", 'error');
    }
  }

  return (
    <>
      <ListCard>
        <ListRow
          left={<IconTile icon="share-outline" />}
          title="Share setup record"
          chevron={false}
          onPress={handleShare}
        />
        <ListRow
          left={<IconTile icon="swap-horizontal" />}
          title="Replace PMU"
          onPress={() => navigation.navigate('ReplacePmu', {siteId: site.id})}
        />
      </ListCard>
      <Button
        variant="destructive"
        label="Mark decommissioned"
        onPress={() => setIsDialogOpen(true)}
      />
      <DecommissionDialog
        site={site}
        visible={isDialogOpen}
        onDismiss={() => setIsDialogOpen(false)}
      />
    </>
  );
}
