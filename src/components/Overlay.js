import {
  NavigationContext,
  useIsFocused,
  useNavigation,
} from '@react-navigation/native';
import {useContext, useLayoutEffect, useState} from 'react';
import {
  Keyboard,
  KeyboardAvoidingView,
  StyleSheet,
  useWindowDimensions,
} from 'react-native';
import {Portal} from 'react-native-paper';
import Animated, {useReducedMotion} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {spacing} from '../constants/theme';
import {RegisterOverlayContext} from './OverlayHost';

const FADE_IN = {animationName: {from: {opacity: 0}}, animationDuration: 150};

/**
 * The layer that holds a dialog or a sheet: above every screen, clear of the
 * keyboard, and hidden while another screen covers its owner.
 *
 * `children` is a function of the available height in points. On iOS Paper
 * splits a modal into two views, on which a percentage height has no effect.
 *
 * Keep the state of a text input inside `children`. Portal delivers new props
 * one render late, and TextInput would first restore the previous text.
 */
export default function Overlay({label, children}) {
  const navigation = useNavigation();
  const registerOverlay = useContext(RegisterOverlayContext);
  const isFocused = useIsFocused();
  const isMotionReduced = useReducedMotion();
  const insets = useSafeAreaInsets();
  const {height: windowHeight} = useWindowDimensions();
  const [height, setHeight] = useState(windowHeight);

  useLayoutEffect(() => {
    if (isFocused) {
      // An open keyboard would keep typing into a field behind the overlay.
      Keyboard.dismiss();
      return registerOverlay();
    }
  }, [isFocused, registerOverlay]);

  if (!isFocused) {
    return null;
  }
  // Portal renders its children outside the screen's React context.
  return (
    <Portal>
      <NavigationContext value={navigation}>
        <KeyboardAvoidingView behavior="padding" style={styles.fill}>
          <Animated.View
            role="dialog"
            aria-modal
            aria-label={label}
            onLayout={({nativeEvent}) => setHeight(nativeEvent.layout.height)}
            style={[styles.fill, !isMotionReduced && FADE_IN]}>
            {children(height - insets.top - spacing.lg)}
          </Animated.View>
        </KeyboardAvoidingView>
      </NavigationContext>
    </Portal>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
});
