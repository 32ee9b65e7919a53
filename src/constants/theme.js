import {DarkTheme, DefaultTheme} from '@react-navigation/native';
import {MD3DarkTheme, MD3LightTheme, configureFonts} from 'react-native-paper';

export const spacing = {xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24};

export const radii = {input: 12, button: 14, card: 16, sheet: 24, pill: 999};

export const sizes = {
  border: 1,
  focusBorder: 2,
  progressBar: 4,
  touchTarget: 48,
  control: 52,
  tabBar: 58,
  multilineInput: 96,
  icon: {sm: 14, md: 20, lg: 24, xl: 44},
  tile: {sm: 36, md: 40, lg: 56, xl: 88},
  illustration: {sm: 168, md: 216, lg: 316},
};

export const TOAST_SHADOW = '0 4px 16px rgba(0, 0, 0, 0.28)';

export const maxFontScales = {
  content: 2,
  // Text that does not scroll has to leave room for the text that does.
  fixedBar: 1.5,
  // At a larger scale, one word of these variants overflows 320 points.
  byVariant: {largeTitle: 1.35, title: 1.45, heading: 1.8},
};

// Each name is a font's PostScript name and implies its weight. Adding
// fontWeight makes Android fall back to the system font.
const fonts = {
  regular: 'Inter-Regular',
  semiBold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
  mono: 'JetBrainsMono-Regular',
};

export const typography = {
  largeTitle: {
    fontFamily: fonts.bold,
    fontSize: 28,
    lineHeight: 34,
    letterSpacing: -0.5,
  },
  title: {
    fontFamily: fonts.bold,
    fontSize: 22,
    lineHeight: 28,
    letterSpacing: -0.3,
  },
  heading: {
    fontFamily: fonts.semiBold,
    fontSize: 17,
    lineHeight: 23,
    letterSpacing: -0.1,
  },
  button: {fontFamily: fonts.semiBold, fontSize: 16, lineHeight: 22},
  input: {fontFamily: fonts.regular, fontSize: 16},
  valueInput: {fontFamily: fonts.semiBold, fontSize: 20},
  monoInput: {fontFamily: fonts.mono, fontSize: 16},
  body: {fontFamily: fonts.regular, fontSize: 15, lineHeight: 21},
  bodyStrong: {fontFamily: fonts.semiBold, fontSize: 15, lineHeight: 21},
  caption: {fontFamily: fonts.regular, fontSize: 13, lineHeight: 18},
  captionStrong: {fontFamily: fonts.semiBold, fontSize: 13, lineHeight: 18},
  badge: {
    fontFamily: fonts.semiBold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: -0.1,
  },
  mono: {fontFamily: fonts.mono, fontSize: 13, lineHeight: 18},
};

export const illustrationColors = {
  pmuCase: '#F5F2EE',
  pmuDetail: '#CFC8BF',
  pmuLight: '#2FB36B',
  phoneCase: '#1C1917',
  phoneDetail: '#7A7269',
};

const brandColors = {brand: '#F98A3C', onBrand: '#1C1917'};

const lightColors = {
  ...brandColors,
  background: '#F6F4F1',
  surface: '#FFFFFF',
  surfaceVariant: '#ECE8E3',
  selectedSegment: '#FFFFFF',
  border: '#E4DFD8',
  outline: '#8F877E',
  backdrop: 'rgba(21, 19, 17, 0.56)',
  text: '#1C1917',
  textSecondary: '#6B635B',
  neutral: '#6B635B',
  accent: '#A8440A',
  success: '#166B3F',
  warning: '#7D5200',
  info: '#1E56B0',
  error: '#B3261E',
  fills: {
    neutral: '#ECE8E3',
    accent: '#FFEBDB',
    success: '#E1F4E8',
    warning: '#FDF0CF',
    info: '#E3EDFD',
    error: '#FCE6E3',
  },
};

const darkColors = {
  ...brandColors,
  background: '#151311',
  surface: '#211E1B',
  surfaceVariant: '#2E2A26',
  selectedSegment: '#4A443E',
  border: '#35302B',
  outline: '#7A7269',
  backdrop: 'rgba(0, 0, 0, 0.7)',
  text: '#F5F2EE',
  textSecondary: '#ABA39A',
  neutral: '#ABA39A',
  accent: '#FFA968',
  success: '#6FD79B',
  warning: '#F3C55C',
  info: '#8FB8FF',
  error: '#FF9A8F',
  fills: {
    neutral: '#2E2A26',
    accent: '#3A2515',
    success: '#16301F',
    warning: '#372B0E',
    info: '#172742',
    error: '#421C18',
  },
};

const paperFonts = configureFonts({
  config: {fontFamily: fonts.regular, fontWeight: 'normal', letterSpacing: 0},
});

// Paper draws text in `primary`, so it takes the accent: the brand orange has
// too little contrast on a light surface.
function mapPaperColors(colors) {
  return {
    primary: colors.accent,
    onPrimary: colors.surface,
    primaryContainer: colors.fills.accent,
    onPrimaryContainer: colors.accent,
    onBackground: colors.text,
    onSurface: colors.text,
    onSurfaceVariant: colors.textSecondary,
    outlineVariant: colors.border,
  };
}

function createTheme(paperTheme, navigationTheme, colors) {
  return {
    ...paperTheme,
    fonts: paperFonts,
    colors: {
      ...paperTheme.colors,
      ...mapPaperColors(colors),
      ...colors,
      elevation: {...paperTheme.colors.elevation, level3: colors.surface},
    },
    navigation: {
      ...navigationTheme,
      colors: {
        primary: colors.accent,
        background: colors.background,
        card: colors.surface,
        text: colors.text,
        border: colors.border,
        notification: colors.error,
      },
    },
  };
}

export const lightTheme = createTheme(MD3LightTheme, DefaultTheme, lightColors);
export const darkTheme = createTheme(MD3DarkTheme, DarkTheme, darkColors);
