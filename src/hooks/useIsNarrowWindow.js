import {useWindowDimensions} from 'react-native';

const MIN_REGULAR_WINDOW_WIDTH = 360;

/** Whether a label and its value fit on one line only in the caption size. */
export default function useIsNarrowWindow() {
  return useWindowDimensions().width < MIN_REGULAR_WINDOW_WIDTH;
}
