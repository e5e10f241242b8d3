/** Colours that are the same in both themes. `onX` is the colour of text and icons on `x`. */
const constantColors = {
  brand: '#1A2C85',
  brandDeep: '#0E1747',
  /** Tracks, rules and inactive bars on `brand`. */
  brandMuted: '#5A67A7',
  onBrand: '#FFFFFF',
  onBrandSecondary: '#D1D8F5',
  successOnBrand: '#7FDDAB',
  dangerOnBrand: '#FF7A6E',
  accent: '#FFC41F',
  onAccent: '#2E2300',
  pickup: '#12784A',
  dropoff: '#C62F25',
  onStop: '#FFFFFF',
  /** SOS controls, which stay red in the dark theme. */
  emergency: '#C62F25',
  onEmergency: '#FFFFFF',
  /** The handle of a slide control or switch. */
  thumb: '#FFFFFF',
  onThumb: '#0E1747',
};

export const lightColors = {
  ...constantColors,
  background: '#F4F6FA',
  surface: '#FFFFFF',
  surfaceMuted: '#F1F3F8',
  /** Controls that float over the map, and the selected segment. */
  surfaceRaised: '#FFFFFF',
  /** Disabled controls, skeletons and the unfilled part of a bar. */
  track: '#E4E8F1',
  text: '#151D2E',
  textSecondary: '#525F75',
  divider: '#DDE2EC',
  outline: '#7A8597',
  primary: '#1A2C85',
  primaryTint: '#ECF0FF',
  onPrimary: '#FFFFFF',
  success: '#12784A',
  successTint: '#E5F5EC',
  onSuccess: '#FFFFFF',
  warning: '#7A5200',
  warningTint: '#FFF4D4',
  danger: '#C62F25',
  dangerTint: '#FFF0EE',
  onDanger: '#FFFFFF',
  toast: '#151D2E',
  onToast: '#FFFFFF',
  scrim: 'rgba(10, 14, 26, 0.55)',
};

export type Colors = typeof lightColors;

export type ColorName = keyof Colors;

export const darkColors: Colors = {
  ...constantColors,
  background: '#0F1420',
  surface: '#181F2F',
  surfaceMuted: '#222B3E',
  surfaceRaised: '#37435A',
  track: '#283247',
  text: '#F2F5FC',
  textSecondary: '#B6C1D5',
  divider: '#37435A',
  outline: '#8896AE',
  primary: '#A9BBFF',
  primaryTint: '#26345A',
  onPrimary: '#0E1747',
  success: '#7FDDAB',
  successTint: '#173A2E',
  onSuccess: '#062A1A',
  warning: '#FFD666',
  warningTint: '#3B3115',
  danger: '#FFA9A1',
  dangerTint: '#43282C',
  onDanger: '#45100B',
  toast: '#3B4865',
  onToast: '#FFFFFF',
  scrim: 'rgba(0, 0, 0, 0.7)',
};

export const lightMapColors = {
  land: '#E9EEF0',
  street: '#FFFFFF',
  streetCasing: '#D8DFE4',
  mainRoad: '#FFE9A8',
  water: '#B5D8EE',
  label: '#525F75',
  route: '#2F55E8',
  routeCasing: '#FFFFFF',
  vehicleOffDuty: '#7A8597',
  closure: '#C62F25',
  closureFill: 'rgba(198, 47, 37, 0.18)',
};

export type MapColors = typeof lightMapColors;

export const darkMapColors: MapColors = {
  land: '#141C2A',
  street: '#313D53',
  streetCasing: '#141C2A',
  mainRoad: '#4C5873',
  water: '#12304A',
  label: '#B6C1D5',
  route: '#7C9BFF',
  routeCasing: '#0F1420',
  vehicleOffDuty: '#7A8597',
  closure: '#FFA9A1',
  closureFill: 'rgba(255, 169, 161, 0.22)',
};
