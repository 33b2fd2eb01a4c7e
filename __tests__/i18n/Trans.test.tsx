import { render, screen } from '@testing-library/react-native';
import { Trans } from 'react-i18next';
import { Text } from 'react-native';
import { i18n } from '../../src/i18n';

i18n.addResourceBundle('en', 'translation', {
  confirm: 'Type <bold>{{name}}</bold> to confirm',
});

test.each([
  'Fish & "chips" / Mika\'s',
  '</bold><bold>x',
  '<br/> a < b',
  '&amp; &lt; &copy;',
  '$t(shell.tabs.search)',
  'a {{name}}',
])('renders the value %s as literal text', name => {
  render(
    <Text>
      <Trans
        i18nKey="confirm"
        values={{ name }}
        components={{ bold: <Text role="heading" /> }}
      />
    </Text>,
  );

  expect(screen.getByRole('heading')).toHaveTextContent(name);
});
