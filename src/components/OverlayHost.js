import {createContext, useCallback, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {Portal} from 'react-native-paper';

/** Holds `registerOverlay()`, which returns the function that unregisters. */
export const RegisterOverlayContext = createContext(null);

/**
 * Draws every Overlay above `children`, and hides those from screen readers
 * meanwhile: a native View ignores `aria-modal`.
 */
export default function OverlayHost({children}) {
  const [overlayCount, setOverlayCount] = useState(0);
  const hasOverlay = overlayCount > 0;

  const registerOverlay = useCallback(() => {
    setOverlayCount(count => count + 1);
    return () => setOverlayCount(count => count - 1);
  }, []);

  return (
    <RegisterOverlayContext value={registerOverlay}>
      <Portal.Host>
        <View
          collapsable={false}
          accessibilityElementsHidden={hasOverlay}
          importantForAccessibility={
            hasOverlay ? 'no-hide-descendants' : 'auto'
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
