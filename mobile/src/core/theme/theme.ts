import {
  darkColors,
  darkMapColors,
  lightColors,
  lightMapColors,
  type Colors,
  type MapColors,
} from './colors';

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radii = { small: 8, inner: 12, control: 16, card: 18, sheet: 24, pill: 999 } as const;

/** Minimum heights in dp. Controls grow with their text. */
export const sizes = { touchTarget: 48, mainAction: 56 } as const;

export interface Theme {
  scheme: 'light' | 'dark';
  colors: Colors;
  map: MapColors;
  /** Values for the `boxShadow` style. */
  shadows: { control: string; floating: string; sheet: string };
}

export const lightTheme: Theme = {
  scheme: 'light',
  colors: lightColors,
  map: lightMapColors,
  shadows: {
    control: '0 1px 3px rgba(21, 29, 46, 0.18)',
    floating: '0 3px 12px rgba(21, 29, 46, 0.2)',
    sheet: '0 -4px 16px rgba(21, 29, 46, 0.12)',
  },
};

export const darkTheme: Theme = {
  scheme: 'dark',
  colors: darkColors,
  map: darkMapColors,
  shadows: {
    control: '0 1px 3px rgba(0, 0, 0, 0.4)',
    floating: '0 3px 12px rgba(0, 0, 0, 0.5)',
    sheet: '0 -4px 16px rgba(0, 0, 0, 0.45)',
  },
};
