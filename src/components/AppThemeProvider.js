import Ionicons from '@react-native-vector-icons/ionicons/static';
import {StatusBar, useColorScheme} from 'react-native';
import {PaperProvider} from 'react-native-paper';

import {darkTheme, lightTheme} from '../constants/theme';

const PAPER_SETTINGS = {
  icon: ({name, color, size}) => (
    <Ionicons aria-hidden name={name} color={color} size={size} />
  ),
};

/** Applies the light or dark theme, following the system setting. */
export default function AppThemeProvider({children}) {
  const isDark = useColorScheme() === 'dark';
  return (
    <PaperProvider
      theme={isDark ? darkTheme : lightTheme}
      settings={PAPER_SETTINGS}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      {children}
    </PaperProvider>
  );
}
