import {
  NavigationContext,
  useIsFocused,
  useNavigation,
} from '@react-navigation/native';
import {useEffect} from 'react';
import {Keyboard, KeyboardAvoidingView, StyleSheet} from 'react-native';
import {Portal} from 'react-native-paper';
import Animated, {useReducedMotion} from 'react-native-reanimated';

const FADE_IN = {animationName: {from: {opacity: 0}}, animationDuration: 150};

/**
 * The layer that holds a dialog or a sheet: above every screen, clear of the
 * keyboard, and hidden while another screen covers its owner.
 */
export default function Overlay({label, children}) {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const isMotionReduced = useReducedMotion();

  // An open keyboard would keep typing into a field behind the overlay.
  useEffect(() => Keyboard.dismiss(), []);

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
            style={[styles.fill, !isMotionReduced && FADE_IN]}>
            {children}
          </Animated.View>
        </KeyboardAvoidingView>
      </NavigationContext>
    </Portal>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
});
