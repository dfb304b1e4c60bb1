import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { nativeAdapters } from '@/adapters';
import { App } from '@/App';

import { browserAdapters } from './browser';
import { emulateTextScale } from './browser/text-scale';
import { addSampleDiaries } from './sample-diaries';

const DEV_API_PORT = 3000;

const isBrowser = Platform.OS === 'web';
const adapters = addSampleDiaries(isBrowser ? browserAdapters : nativeAdapters);

// The development server runs on the computer that serves this bundle.
const metroHost = isBrowser ? location.hostname : Constants.expoConfig?.hostUri?.split(':')[0];
const apiUrl = `http://${metroHost}:${DEV_API_PORT}`;

if (isBrowser) emulateTextScale();

registerRootComponent(() => <App adapters={adapters} apiUrl={apiUrl} />);
