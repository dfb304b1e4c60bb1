export interface ThemeColors {
  background: string;
  surface: string;
  text: string;
  textSecondary: string;
  border: string;
  inputBorder: string;
  track: string;
  primary: string;
  onPrimary: string;
  primaryContainer: string;
  flare: string;
  flareContainer: string;
  error: string;
  errorContainer: string;
  jointSeries: string;
  lifestyleSeries: string;
  scrim: string;
  /** Indexed by `SeverityLevel`. */
  severity: readonly [string, string, string, string, string];
}

export type ColorName = Exclude<keyof ThemeColors, 'severity'>;

export const lightColors: ThemeColors = {
  background: '#FCFAF6',
  surface: '#FFFFFF',
  text: '#22302B',
  textSecondary: '#586963',
  border: '#E6E5DE',
  inputBorder: '#82918B',
  track: '#E3E9E4',
  primary: '#35705D',
  onPrimary: '#FFFFFF',
  primaryContainer: '#E8F1EB',
  flare: '#B04327',
  flareContainer: '#FBEAE2',
  error: '#B04327',
  errorContainer: '#FBEAE2',
  jointSeries: '#5558A6',
  lifestyleSeries: '#94650F',
  scrim: '#10171480',
  severity: ['#DDECE2', '#F4E6B8', '#F2C288', '#E8916B', '#B04327'],
};

export const darkColors: ThemeColors = {
  background: '#101714',
  surface: '#19221E',
  text: '#EEF3F0',
  textSecondary: '#A5B3AD',
  border: '#2B3832',
  inputBorder: '#6E7F78',
  track: '#2B3832',
  primary: '#86C1A9',
  onPrimary: '#0E1F18',
  primaryContainer: '#1E322A',
  flare: '#F2997B',
  flareContainer: '#3A2019',
  error: '#F2997B',
  errorContainer: '#3A2019',
  jointSeries: '#A9ABEE',
  lifestyleSeries: '#E3B55E',
  scrim: '#000000A6',
  severity: ['#274237', '#55502B', '#7A5628', '#9C4F2F', '#F2997B'],
};

/** The text colour on each severity colour. */
export const SEVERITY_TEXT_COLORS = ['text', 'text', 'text', 'text', 'onPrimary'] as const;
