import {useMemo, useRef, useState} from 'react';
import {useController} from 'react-hook-form';
import {Keyboard, StyleSheet, View} from 'react-native';

import {spacing} from '../../constants/theme';
import useScrollToField from '../../hooks/useScrollToField';
import useServices from '../../hooks/useServices';
import Icon from '../Icon';
import ListCard from '../ListCard';
import ListRow from '../ListRow';
import LocateRow from './LocateRow';
import LocationFailureNotice from './LocationFailureNotice';
import MapPanel from './MapPanel';

/**
 * Edits `location` of a form that also has an `address` field. `pinKind` is
 * 'site' or 'customer'. Permission is requested only when the row is pressed.
 */
export default function LocationField({form, pinKind = 'site'}) {
  const {location} = useServices();
  const {field} = useController({control: form.control, name: 'location'});
  const {value: pin, onChange: setPin} = field;
  const [isLocating, setIsLocating] = useState(false);
  const [failureStatus, setFailureStatus] = useState(null);
  const containerRef = useRef(null);
  const hasUnseenResultRef = useRef(false);
  const scrollToField = useScrollToField();

  const mapProps = useMemo(() => {
    const record = {id: pinKind, ...pin};
    return pinKind === 'site' ? {sites: [record]} : {customer: record};
  }, [pin, pinKind]);

  async function pinCurrentPosition() {
    Keyboard.dismiss();
    setFailureStatus(null);
    setIsLocating(true);
    const {status, ...position} = await location.getCurrentPosition();
    setIsLocating(false);
    hasUnseenResultRef.current = true;
    if (status === 'located') {
      setPin(position);
    } else {
      setFailureStatus(status);
    }
  }

  // This field ends the form, so its map or notice appears below the viewport.
  function scrollToResult() {
    if (hasUnseenResultRef.current && !Keyboard.isVisible()) {
      scrollToField(containerRef.current);
    }
    hasUnseenResultRef.current = false;
  }

  return (
    <View ref={containerRef} onLayout={scrollToResult} style={styles.container}>
      <ListCard>
        {pin && <MapPanel {...mapProps} />}
        <LocateRow
          pin={pin}
          isLocating={isLocating}
          onPress={pinCurrentPosition}
        />
        {pin && !isLocating && (
          <ListRow
            title="Remove pin"
            titleColor="error"
            left={<Icon name="close-circle-outline" size="lg" color="error" />}
            chevron={false}
            onPress={() => setPin(null)}
          />
        )}
      </ListCard>
      {failureStatus && (
        <LocationFailureNotice
          status={failureStatus}
          onTypeAddress={() => form.setFocus('address')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {gap: spacing.md},
});
