import { Appearance, type ColorSchemeName } from 'react-native';

/** Themes what the system draws for the app, such as pickers and the share sheet. */
export interface SystemAppearance {
  setColorScheme: (scheme: ColorSchemeName) => void;
}

export const nativeSystemAppearance: SystemAppearance = {
  setColorScheme: (scheme) => Appearance.setColorScheme(scheme),
};
