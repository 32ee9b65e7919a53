import {useCallback, useRef} from 'react';
import {ScrollView} from 'react-native';

import {spacing} from '../../constants/theme';
import {ScrollToFieldContext} from '../../hooks/useScrollToField';

/**
 * A ScrollView that keeps the active field, with its label and error, in view,
 * also when the keyboard shrinks the viewport.
 */
export default function FormScrollView({children, ...scrollViewProps}) {
  const scrollViewRef = useRef(null);
  const activeFieldRef = useRef(null);
  const viewportRef = useRef({offset: 0, height: 0});

  const scrollToField = useCallback(field => {
    activeFieldRef.current = field;
    const scrollView = scrollViewRef.current;
    if (!field || !scrollView) {
      return;
    }
    field.measureLayout(
      scrollView.getInnerViewRef(),
      (_left, top, _width, height) => {
        const viewport = viewportRef.current;
        const minOffset = top + height + spacing.md - viewport.height;
        const maxOffset = Math.max(0, top - spacing.md);
        const offset = Math.min(
          Math.max(viewport.offset, minOffset),
          maxOffset,
        );
        if (offset !== viewport.offset) {
          scrollView.scrollTo({y: offset, animated: false});
        }
      },
    );
  }, []);

  function handleLayout({nativeEvent}) {
    viewportRef.current.height = nativeEvent.layout.height;
    scrollToField(activeFieldRef.current);
  }

  function handleScroll({nativeEvent}) {
    viewportRef.current.offset = nativeEvent.contentOffset.y;
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      // Lets a hardware keyboard scroll content that has no controls.
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onLayout={handleLayout}
      onScroll={handleScroll}
      {...scrollViewProps}>
      <ScrollToFieldContext value={scrollToField}>
        {children}
      </ScrollToFieldContext>
    </ScrollView>
  );
}
