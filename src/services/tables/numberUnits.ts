import {
  CURRENCY_CODE_PATTERN,
  type NumberFormat,
} from '../../models/objectTypes/table';

const SYMBOL_PATTERN = /(?:US|CA|AU?|NZ|HK|MX|R)\$|\p{Sc}|%$/u;
/** A code that also starts names, such as "PHP 8" or "CAD 101", counts only after the amount. */
const CODE_PATTERN =
  /AED|AUD|BRL|CHF|CLP|CNY|CZK|DKK|EUR|GBP|HKD|HUF|IDR|JPY|KRW|MXN|NGN|NOK|NZD|PLN|SEK|SGD|THB|TWD|UAH|USD|VND|ZAR|(?:ARS|CAD|COP|ILS|INR|PHP|RON|RUB|TRY)$/;
const REGION_PATTERN = /-([A-Z]{2})(?:-|$)/;

const CURRENCY_BY_SYMBOL: Partial<Record<string, string>> = {
  $: 'USD',
  A$: 'AUD',
  AU$: 'AUD',
  CA$: 'CAD',
  HK$: 'HKD',
  MX$: 'MXN',
  NZ$: 'NZD',
  R$: 'BRL',
  US$: 'USD',
  '€': 'EUR',
  '£': 'GBP',
  '¥': 'JPY',
  '₹': 'INR',
  '₩': 'KRW',
  '₽': 'RUB',
  '₺': 'TRY',
  '₪': 'ILS',
  '₫': 'VND',
  '₴': 'UAH',
  '₱': 'PHP',
  '₦': 'NGN',
  '฿': 'THB',
};

/** The regions that use a shared symbol for their own currency. Keys are "<region> <symbol>". */
const REGIONAL_CURRENCIES: Partial<Record<string, string>> = {
  'AR $': 'ARS',
  'AU $': 'AUD',
  'CA $': 'CAD',
  'CL $': 'CLP',
  'CN ¥': 'CNY',
  'CO $': 'COP',
  'HK $': 'HKD',
  'MX $': 'MXN',
  'NZ $': 'NZD',
  'SG $': 'SGD',
  'TW $': 'TWD',
};

function matchUnit(text: string): RegExpExecArray | null {
  return SYMBOL_PATTERN.exec(text) ?? CODE_PATTERN.exec(text);
}

/** Returns the currency symbol, the currency code or the percent sign of `text`. */
export function findUnit(text: string): string | undefined {
  return matchUnit(text.normalize('NFKC'))?.[0];
}

/** A unit between digits stays, so that "5€50" does not become 550. */
export function removeUnit(text: string): string {
  const match = matchUnit(text);
  if (match === null) {
    return text;
  }
  const prefix = text.slice(0, match.index);
  const suffix = text.slice(match.index + match[0].length);
  return /\d/.test(prefix) && /\d/.test(suffix) ? text : prefix + suffix;
}

/** A column has one unit. A bare number fits among amounts, but 15 among percentages would become 1,500%. */
export function hasMixedUnits(texts: readonly string[]): boolean {
  const units = new Set(texts.filter(text => text !== '0').map(findUnit));
  if (!units.has('%')) {
    units.delete(undefined);
  }
  return units.size > 1;
}

/** Returns the format that shows the unit of `texts`. `languageTag` is the device's. */
export function inferNumberFormat(
  texts: readonly string[],
  languageTag: string,
): Partial<NumberFormat> {
  const unit = texts.map(findUnit).find(Boolean);
  if (unit === undefined || hasMixedUnits(texts)) {
    return {};
  }
  if (unit === '%') {
    return { style: 'percent' };
  }
  if (CURRENCY_CODE_PATTERN.test(unit)) {
    return { style: 'currency', currency: unit };
  }
  const region = REGION_PATTERN.exec(languageTag)?.[1];
  const currency =
    REGIONAL_CURRENCIES[`${region} ${unit}`] ?? CURRENCY_BY_SYMBOL[unit];
  return currency === undefined ? {} : { style: 'currency', currency };
}
