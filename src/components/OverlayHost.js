import {createContext, useCallback, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {Portal} from 'react-native-paper';

/** Holds `registerOverlay()`, which returns the function that unregisters. */
export const RegisterOverlayContext = createContext(null);

/**
 * Draws every Overlay above `children`, which it hides from TalkBack meanwhile:
 * `aria-modal` has no effect on Android.
 */
export default function OverlayHost({children}) {
  const [overlayCount, setOverlayCount] = useState(0);

  const registerOverlay = useCallback(() => {
    setOverlayCount(count => count + 1);
    return () => setOverlayCount(count => count - 1);
  }, []);

  return (
    <RegisterOverlayContext value={registerOverlay}>
      <Portal.Host>
        <View
          collapsable={false}
          importantForAccessibility={
            overlayCount > 0 ? 'no-hide-descendants' : 'auto'
          }
          style={styles.content}>
          {children}
        </View>
      </Portal.Host>
    </RegisterOverlayContext>
  );
}

const styles = StyleSheet.create({
  content: {flex: 1},
});
