import type { NumberFormat } from '../../models/objectTypes/table';

export const UNIT_PATTERN = /(?:US|CA|AU?|NZ|HK|MX|R)\$|\p{Sc}|%$/u;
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

/** Returns the currency symbol or the percent sign of `text`. */
export function findUnit(text: string): string | undefined {
  return UNIT_PATTERN.exec(text.normalize('NFKC'))?.[0];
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
  const region = REGION_PATTERN.exec(languageTag)?.[1];
  const currency =
    REGIONAL_CURRENCIES[`${region} ${unit}`] ?? CURRENCY_BY_SYMBOL[unit];
  return currency === undefined ? {} : { style: 'currency', currency };
}
