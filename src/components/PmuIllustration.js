import {StyleSheet, View, useWindowDimensions} from 'react-native';
import Animated, {useReducedMotion} from 'react-native-reanimated';

import {radii, sizes} from '../constants/theme';
import useThemedStyles from '../hooks/useThemedStyles';
import PmuArtwork from './PmuArtwork';

const RING_STYLE_NAMES = ['innerRing', 'middleRing', 'outerRing'];
const RING_DELAY_MS = 200;
// Leaves room for the text and buttons on a short screen.
const MAX_WINDOW_HEIGHT_RATIOS = {sm: 0.2, md: 0.26, lg: 0.34};

function createPulseStyle(ringIndex) {
  return {
    animationName: {to: {transform: [{scale: 0.88}]}},
    animationDuration: 900,
    animationDelay: ringIndex * RING_DELAY_MS,
    animationDirection: 'alternate',
    animationIterationCount: 'infinite',
    animationTimingFunction: 'ease-in-out',
  };
}

export default function PmuIllustration({
  size = 'md',
  maxDiameter = Infinity,
  pulsing = false,
}) {
  const styles = useThemedStyles(createStyles);
  const {height: windowHeight} = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const isAnimated = pulsing && !isMotionReduced;
  const diameter = Math.min(
    sizes.illustration[size],
    windowHeight * MAX_WINDOW_HEIGHT_RATIOS[size],
    maxDiameter,
  );

  return (
    <View
      aria-hidden
      style={[styles.container, {width: diameter, height: diameter}]}>
      {RING_STYLE_NAMES.map((styleName, index) => (
        <Animated.View
          key={styleName}
          style={[
            styles.ring,
            styles[styleName],
            isAnimated && createPulseStyle(index),
          ]}
        />
      ))}
      <View style={StyleSheet.absoluteFill}>
        <PmuArtwork />
      </View>
    </View>
  );
}

const createStyles = colors =>
  StyleSheet.create({
    container: {
      alignSelf: 'center',
      alignItems: 'center',
      justifyContent: 'center',
    },
    ring: {
      position: 'absolute',
      borderRadius: radii.pill,
      backgroundColor: colors.brand,
    },
    innerRing: {width: '60%', height: '60%', opacity: 0.17},
    middleRing: {width: '80%', height: '80%', opacity: 0.1},
    outerRing: {width: '100%', height: '100%', opacity: 0.08},
  });
