import { createInstance } from 'i18next';

import * as en from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

export const i18n = createInstance();

void i18n.init({
  lng: 'en',
  resources: { en: { ...en } },
  defaultNS: 'common',
  initAsync: false,
  // React renders text literally, and the PDF escapes it where it builds HTML.
  interpolation: { escapeValue: false },
});
