import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from 'react-native';
import { useStyles } from '../../../../components';
import { ColoredInput } from '../../../../components/ColoredInput';
import { createStyles } from '../../styles/form.styles';
import type { InputProps } from '../../types';
import { useMixedText } from '../../viewmodel/useMixedText';
import { InsertBar } from './InsertBar';

export function MixedTextInput(props: InputProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const draft = useMixedText(props);
  const { placeholder } = props.descriptor;

  return (
    <>
      <ColoredInput
        aria-label={props.label}
        placeholder={t(
          placeholder
            ? `steps.placeholders.${placeholder}`
            : 'automationEditor.textPlaceholder',
        )}
        cursor={draft}
        value={draft.text}
        coloredText={draft.segments.map(({ part, text }, index) => (
          <Text
            key={index}
            style={typeof part !== 'string' && styles.reference}
          >
            {text}
          </Text>
        ))}
        onChangeText={draft.changeText}
      />
      <InsertBar options={draft.insertOptions} />
    </>
  );
}
