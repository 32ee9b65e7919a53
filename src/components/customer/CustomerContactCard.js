import useServices from '../../hooks/useServices';
import allowEmailWrap from '../../utils/allowEmailWrap';
import {createEmailUrl, createPhoneUrl} from '../../utils/contactUrls';
import showToast from '../../utils/showToast';
import Icon from '../Icon';
import ListCard from '../ListCard';
import ListRow from '../ListRow';

export default function CustomerContactCard({customer}) {
  const {phone, email, address, notes} = customer;
  const {clipboard, links} = useServices();

  // openUrl rejects when no installed app handles the URL's scheme.
  async function openOrCopy({url, text, copiedMessage}) {
    try {
      await links.openUrl(url);
    } catch {
      clipboard.copyText(text);
      showToast(copiedMessage, 'info');
    }
  }

  const callCustomer = () =>
    openOrCopy({
      url: createPhoneUrl(phone),
      text: phone,
      copiedMessage: "Can't call: number copied",
    });
  const emailCustomer = () =>
    openOrCopy({
      url: createEmailUrl(email),
      text: email,
      copiedMessage: 'No mail app: email copied',
    });

  return (
    <ListCard>
      {phone && (
        <ListRow
          title={phone}
          aria-label={`Call ${phone}`}
          left={<Icon name="call-outline" color="accent" />}
          chevron={false}
          onPress={callCustomer}
        />
      )}
      {email && (
        <ListRow
          title={allowEmailWrap(email)}
          aria-label={`Email ${email}`}
          left={<Icon name="mail-outline" color="accent" />}
          chevron={false}
          onPress={emailCustomer}
        />
      )}
      <ListRow
        title={address}
        subtitle="Billing address"
        left={<Icon name="receipt-outline" color="textSecondary" />}
      />
      {notes && (
        <ListRow
          title={notes}
          subtitle="Notes"
          left={<Icon name="document-text-outline" color="textSecondary" />}
        />
      )}
    </ListCard>
  );
}
