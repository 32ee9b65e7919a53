import {createContext} from 'react';
import {View} from 'react-native';

import {maxFontScales} from '../constants/theme';

export const MaxFontScaleContext = createContext(maxFontScales.content);

/** A View outside the scrolling content. It limits the scale of its text. */
export default function FixedBar(viewProps) {
  return (
    <MaxFontScaleContext value={maxFontScales.fixedBar}>
      <View {...viewProps} />
    </MaxFontScaleContext>
  );
}
