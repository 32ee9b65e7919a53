import {useNavigation} from '@react-navigation/native';
import {useSelector} from 'react-redux';

import {selectSetupDrafts} from '../../store/drafts/draftSelectors';
import ListCard from '../ListCard';
import SetupDraftRow from './SetupDraftRow';

export default function SetupDraftList() {
  const navigation = useNavigation();
  const drafts = useSelector(selectSetupDrafts);

  return (
    drafts.length > 0 && (
      <ListCard>
        {drafts.map(draft => (
          <SetupDraftRow
            key={draft.device.serial}
            draft={draft}
            onPress={() =>
              navigation.navigate('NewSetup', {device: draft.device})
            }
          />
        ))}
      </ListCard>
    )
  );
}
