import {useMemo} from 'react';
import {useTheme} from 'react-native-paper';

/** Returns `createStyles(colors)` for the active theme. */
export default function useThemedStyles(createStyles) {
  const {colors} = useTheme();
  return useMemo(() => createStyles(colors), [createStyles, colors]);
}
