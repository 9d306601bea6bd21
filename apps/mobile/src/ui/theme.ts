import { createContext, use } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

const light = {
  paper: '#FBF7F0',
  card: '#FFFFFF',
  well: '#F0E9DC',
  line: '#E7DFD2',
  control: '#8F8678',
  ink: '#26211C',
  muted: '#6B6258',
  brand: '#1F6F63',
  brandSoft: '#E1F0EB',
  onBrand: '#FFFFFF',
  attention: '#B8452A',
  attentionSoft: '#FDECE6',
  star: '#B97A0B',
  scrim: 'rgba(25, 22, 18, 0.55)',
};

export type Colors = typeof light;
export type Tone = keyof Colors;

const dark: Colors = {
  paper: '#191612',
  card: '#25211C',
  well: '#322D26',
  line: '#3A342C',
  control: '#7D7467',
  ink: '#F4EEE4',
  muted: '#B3A99B',
  brand: '#6FC7B6',
  brandSoft: '#1D3833',
  onBrand: '#10231F',
  attention: '#F2957A',
  attentionSoft: '#42251C',
  star: '#EDB74D',
  scrim: 'rgba(0, 0, 0, 0.65)',
};

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export const radius = { small: 10, card: 14, sheet: 22, round: 999 };
export const fonts = { heading: 'Fraunces', text: 'Figtree', strong: 'FigtreeSemiBold' };
export const TOUCH_TARGET = 44;
export const COLUMN_WIDTH = 680;

export const IsDark = createContext(false);

export function useColors(): Colors {
  return use(IsDark) ? dark : light;
}

/** On a wide screen the tabs become a side rail and sheets become dialogs. */
export function useIsWide(): boolean {
  return useWindowDimensions().width >= 840;
}

/** Builds a style sheet for each theme once, and returns the hook that picks between them. */
export function makeStyles<T extends StyleSheet.NamedStyles<T>>(
  create: (colors: Colors) => T,
): () => T {
  const [onLight, onDark] = [StyleSheet.create(create(light)), StyleSheet.create(create(dark))];
  return function useStyles() {
    return useColors() === dark ? onDark : onLight;
  };
}
