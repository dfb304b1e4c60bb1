import { openSettings, openURL } from 'expo-linking';

export interface Linking {
  /** Rejects when no installed app handles `url`. */
  openUrl: (url: string) => Promise<unknown>;
  openSettings: () => Promise<void>;
}

export const expoLinking: Linking = {
  openUrl: (url) => openURL(url),
  openSettings: () => openSettings(),
};
