import {Children, cloneElement} from 'react';
import {StyleSheet} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';
import SkeletonPlaceholder from 'react-native-skeleton-placeholder';

const SHIMMER_DURATION_MS = 1200;

// The library sizes its shimmer with this alias, which React Native removed.
StyleSheet.absoluteFillObject = StyleSheet.absoluteFill;

// The library reads `style.width` directly, so it collapses a view whose style
// is an array.
function flattenStyles(elements) {
  return Children.toArray(elements).map(element => {
    const {style, children} = element.props;
    return cloneElement(
      element,
      style && {style: StyleSheet.flatten(style)},
      flattenStyles(children),
    );
  });
}

export default function ShimmerSkeleton({
  backgroundColor,
  highlightColor,
  children,
}) {
  const isMotionReduced = useReducedMotion();

  return (
    <SkeletonPlaceholder
      backgroundColor={backgroundColor}
      highlightColor={highlightColor}
      speed={isMotionReduced ? 0 : SHIMMER_DURATION_MS}>
      {flattenStyles(children)}
    </SkeletonPlaceholder>
  );
}
