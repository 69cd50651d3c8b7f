import i18next from 'i18next';
import * as en from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

void i18next.init({
  lng: 'en',
  resources: { en: { translation: { ...en } } },
  initAsync: false,
  // React Native draws text as text.
  interpolation: { escapeValue: false },
});

export const t = i18next.t;
