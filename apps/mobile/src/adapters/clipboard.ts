import { setStringAsync } from 'expo-clipboard';

export interface Clipboard {
  copyText: (text: string) => Promise<unknown>;
}

export const expoClipboard: Clipboard = {
  copyText: (text) => setStringAsync(text),
};
