import { registerRootComponent } from 'expo';

import { nativeAdapters } from '@/adapters';
import { App } from '@/App';

// app.config.ts stops the build unless this is an https address.
const apiUrl = process.env.EXPO_PUBLIC_API_URL as string;

registerRootComponent(() => <App adapters={nativeAdapters} apiUrl={apiUrl} />);
