// Hermes has no Intl.PluralRules, which i18next needs to select a plural form.
import 'intl-pluralrules';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { abbreviateText } from '../models/text';
import * as en from './en';

/** Trans parses tags and interpolates a second time, and the default escape omits braces. */
function escapeValue(value: unknown): string {
  return String(value).replace(
    /[&<>{}]/g,
    character => `&#${character.charCodeAt(0)};`,
  );
}

function unescapeValue(text: string): string {
  return text.replace(/&#(\d+);/g, (_match, code: string) =>
    String.fromCharCode(Number(code)),
  );
}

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
    escape: escapeValue,
  },
  react: { unescape: unescapeValue },
});

// `{{title, abbreviated}}` keeps a long value from displacing the rest of its message.
i18n.services.formatter?.add('abbreviated', value =>
  abbreviateText(String(value ?? '')),
);

/** Replaces the format of `{{value, number}}`, which would follow the language and not the device's region. */
export function setNumberFormat(formatNumber: (value: number) => string): void {
  i18n.services.formatter?.add('number', value => formatNumber(value));
}
