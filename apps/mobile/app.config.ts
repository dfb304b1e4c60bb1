import type { ConfigContext, ExpoConfig } from 'expo/config';

/** Passes app.json through, after checking the one setting that a release build needs. */
export default function validateConfig({ config }: ConfigContext): Partial<ExpoConfig> {
  const apiUrl = String(process.env.EXPO_PUBLIC_API_URL);
  if (!apiUrl.startsWith('https://') || !URL.canParse(apiUrl)) {
    throw new Error(
      `EXPO_PUBLIC_API_URL must be an https address, such as https://api.example.com; received ${apiUrl}`,
    );
  }
  return config;
}
