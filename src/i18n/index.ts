// Hermes has no Intl.PluralRules, which i18next needs to select a plural form.
import 'intl-pluralrules';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import * as en from './en';

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  lng: 'en',
  fallbackLng: 'en',
  resources: { en: { translation: { ...en } } },
  initAsync: false,
  interpolation: {
    // `t` output is rendered by Text, which does not parse markup.
    escapeValue: false,
    // `$t(key)` and `{{name}}` inside a value stay literal text.
    skipOnVariables: true,
  },
  react: {
    // Trans parses tags after interpolation, so its values are escaped first.
    transDefaultProps: {
      tOptions: { interpolation: { escapeValue: true } },
      shouldUnescape: true,
    },
  },
});

/** Replaces the format of `{{value, number}}`, which would follow the language and not the device's region. */
export function setNumberFormat(formatNumber: (value: number) => string): void {
  i18n.services.formatter?.add('number', value => formatNumber(value));
}
