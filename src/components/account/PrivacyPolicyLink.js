import useServices from '../../hooks/useServices';
import showToast from '../../utils/showToast';
import IconTile from '../IconTile';
import ListCard from '../ListCard';
import ListRow from '../ListRow';

export default function PrivacyPolicyLink() {
  const {appConfig, links} = useServices();
  const {privacyPolicyUrl} = appConfig;

  async function openPolicy() {
    try {
      await links.openUrl(privacyPolicyUrl);
    } catch {
      showToast(`Can't open ${privacyPolicyUrl}`, 'error');
    }
  }

  if (!privacyPolicyUrl) {
    return null;
  }
  return (
    <ListCard>
      <ListRow
        role="link"
        left={<IconTile icon="shield-checkmark-outline" tone="accent" />}
        title="Privacy policy"
        onPress={openPolicy}
      />
    </ListCard>
  );
}
