import { parseDeepLink } from '../../src/models/deepLinks';

test.each([
  'asterism://sign-in?token=a-B_1',
  'asterism://sign-in/?token=a-B_1',
  'ASTERISM://Sign-In?token=a-B_1',
  'asterism://sign-in?token=a-B_1&#fragment',
])('reads the action and parameter of %s', url => {
  expect(parseDeepLink(url)).toEqual({
    action: 'sign-in',
    parameters: new Map([['token', 'a-B_1']]),
  });
});

test.each([
  ['a=b==', 'a=b=='],
  ['caf%C3%A9%20%26%20tea', 'café & tea'],
  ['1+%2B+1', '1 + 1'],
  ['', ''],
])('decodes the value %j as %j', (encodedValue, expectedValue) => {
  const link = parseDeepLink(`asterism://run?text=${encodedValue}`);

  expect(link?.parameters.get('text')).toBe(expectedValue);
});

test.each([
  '',
  'asterism://',
  'asterism:sign-in',
  'https://example.com/sign-in?token=a',
  'asterism://sign-in?token=%',
  'asterism://sign-in?token=%FF',
])('returns null for %j', url => {
  expect(parseDeepLink(url)).toBeNull();
});
