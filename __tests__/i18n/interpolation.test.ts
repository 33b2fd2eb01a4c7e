import { i18n, setNumberFormat } from '../../src/i18n';

i18n.addResourceBundle('en', 'translation', {
  moved: 'Moved {{title}} to {{universe}}',
});

test.each([
  'Fish & <b>chips</b>',
  '$t(shell.tabs.search)',
  '{{universe}}',
  '{{title}}',
  "$& $' $$",
])('interpolates %s as literal text', title => {
  const message = i18n.t('moved', { title, universe: 'Home' });

  expect(message).toBe(`Moved ${title} to Home`);
});

test('formats an interpolated number with the registered format', () => {
  setNumberFormat(new Intl.NumberFormat('de-DE').format);

  expect(i18n.t('common.number', { value: 12345 })).toBe('12.345');
});

test.each([
  ['a'.repeat(40), 'a'.repeat(40)],
  ['a'.repeat(41), `${'a'.repeat(39)}…`],
  ['🎉'.repeat(41), `${'🎉'.repeat(39)}…`],
])('quotes at most 40 characters of the title %s', (title, expected) => {
  expect(i18n.t('trash.moved', { title })).toBe(`“${expected}” moved to Trash`);
});
