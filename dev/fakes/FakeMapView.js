import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Ellipse, Path, Rect} from 'react-native-svg';

import {darkTheme, lightTheme} from '../../src/constants/theme';
import {projectPins} from './projectPins';

const PARK_PATH = 'M232 -10H370V74L256 84Z';
const ROADS_PATH =
  'M-10 88L370 124M-10 48L132 78M114 -10L154 230M222 -10L274 230M150 170L370 180';

// Pins look the same in both themes, as the images of the real map do.
const {brand, onBrand, surface} = lightTheme.colors;
const PIN_WIDTH = 32;
const PIN_HEIGHT = 42;
const PIN_PATH = 'M16 41C11 34 1 25 1 16a15 15 0 0 1 30 0c0 9-10 18-15 25Z';
const PIN_APPEARANCES = {
  site: {
    color: brand,
    symbolColor: onBrand,
    symbolPath: 'M18 7l-7.5 10.5h4.5L14 25l7.5-10.5H17Z',
  },
  customer: {
    color: onBrand,
    symbolColor: surface,
    symbolPath:
      'M16 8.5a3.5 3.5 0 0 1 0 7a3.5 3.5 0 0 1 0-7ZM9.5 23a6.5 6 0 0 1 13 0Z',
  },
};

function Pin({kind, x, y}) {
  const {color, symbolColor, symbolPath} = PIN_APPEARANCES[kind];
  return (
    <View testID={`map-pin-${kind}`} style={[styles.pin, {left: x, top: y}]}>
      <Svg width={PIN_WIDTH} height={PIN_HEIGHT}>
        <Path d={PIN_PATH} fill={color} stroke={surface} strokeWidth={1.5} />
        <Path d={symbolPath} fill={symbolColor} />
      </Svg>
    </View>
  );
}

/** A schematic map. The streets are decoration; the pins' layout is to scale. */
export default function FakeMapView({pins, isDark}) {
  const [size, setSize] = useState({width: 0, height: 0});
  const {colors} = isDark ? darkTheme : lightTheme;

  return (
    <View
      testID="map"
      style={styles.map}
      onLayout={event => setSize(event.nativeEvent.layout)}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 360 220"
        preserveAspectRatio="xMidYMid slice"
        style={StyleSheet.absoluteFill}>
        <Rect width={360} height={220} fill={colors.surfaceVariant} />
        <Path d={PARK_PATH} fill={colors.fills.success} />
        <Ellipse cx={14} cy={212} rx={86} ry={64} fill={colors.fills.info} />
        <Path
          d={ROADS_PATH}
          fill="none"
          stroke={colors.surface}
          strokeWidth={8}
        />
      </Svg>
      {projectPins(pins, size).map(({id, kind, x, y}) => (
        <Pin key={id} kind={kind} x={x} y={y} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  map: {flex: 1, overflow: 'hidden'},
  pin: {
    position: 'absolute',
    marginLeft: -PIN_WIDTH / 2,
    marginTop: -PIN_HEIGHT / 2,
  },
});
