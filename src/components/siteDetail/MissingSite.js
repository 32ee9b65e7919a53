import {useNavigation} from '@react-navigation/native';

import EmptyState from '../EmptyState';
import Screen from '../Screen';

export default function MissingSite() {
  const navigation = useNavigation();
  return (
    <Screen>
      <EmptyState
        tone="neutral"
        icon="home-outline"
        title="This site is not on this phone"
        body="Its setup was discarded, or it has not been downloaded yet."
        action={{
          label: 'Show installations',
          onPress: () => navigation.popTo('Tabs', {screen: 'Installations'}),
        }}
      />
    </Screen>
  );
}
