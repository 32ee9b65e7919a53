import {View} from 'react-native';

import AppText from '../AppText';
import PmuIllustration from '../PmuIllustration';

/** The top of a sheet that needs the phone at a PMU. `serial` is optional. */
export default function PmuPrompt({title, serial}) {
  return (
    <>
      <PmuIllustration size="sm" pulsing />
      <View>
        <AppText centered role="heading" variant="title">
          {title}
        </AppText>
        {Boolean(serial) && (
          <AppText centered variant="mono" color="textSecondary">
            {serial}
          </AppText>
        )}
      </View>
    </>
  );
}
