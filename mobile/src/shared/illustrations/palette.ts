import { lightColors } from '@/core/theme/colors';

/** The colours of vehicles and other objects. */
export const objectColors = {
  frame: lightColors.brandDeep,
  frameOnDark: '#8296E6',
  body: lightColors.accent,
  bodyShade: '#E8A800',
  glass: '#BFD0FF',
  highlight: '#FFFFFF',
};

interface LandscapeColors {
  sky: string;
  farHill: string;
  nearHill: string;
  road: string;
}

/** Each landscape is light enough for `objectColors.frame` to show against it. */
export const landscapeColors = {
  light: { sky: '#E6ECFF', farHill: '#D5DFFF', nearHill: '#C6D3FD', road: '#A9BBFA' },
  dark: { sky: '#3449A8', farHill: '#435AC0', nearHill: '#536BD4', road: '#6A82E4' },
  brand: { sky: lightColors.brand, farHill: '#2A40A8', nearHill: '#3C55C8', road: '#566FE0' },
} satisfies Record<string, LandscapeColors>;
