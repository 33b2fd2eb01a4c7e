import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextInput } from 'react-native';
import {
  AppText,
  BottomSheet,
  Button,
  FramedInput,
  useStyles,
  type ModalProps,
} from '../../../components';
import { createStyles } from '../styles/DiagramSheets.styles';
import type { DiagramViewModel } from '../viewmodel/useDiagramViewModel';

type TextSheetProps = ModalProps &
  Pick<DiagramViewModel, 'selection' | 'edits'>;

/** Edits a shape's text or a connector's label. Each keystroke changes the diagram. */
export function TextSheet({
  selection: { shape, connector },
  edits,
  ...modalProps
}: TextSheetProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const inputRef = useRef<TextInput>(null);
  const title = t(connector ? 'diagram.label' : 'diagram.text');

  return (
    <BottomSheet
      {...modalProps}
      title={title}
      onShown={() => inputRef.current?.focus()}
      footer={<Button label={t('common.done')} onPress={modalProps.onClose} />}
    >
      {shape && (
        <View style={styles.form}>
          <FramedInput
            ref={inputRef}
            multiline
            aria-label={title}
            value={shape.text}
            onChangeText={text => edits.setText(shape.id, text)}
          />
          <AppText variant="caption" color="textSecondary">
            {t('diagram.textHint')}
          </AppText>
        </View>
      )}
      {connector && (
        <FramedInput
          ref={inputRef}
          aria-label={title}
          placeholder={t('diagram.labelPlaceholder')}
          returnKeyType="done"
          value={connector.label}
          onChangeText={label => edits.setLabel(connector.id, label)}
          onSubmitEditing={modalProps.onClose}
        />
      )}
    </BottomSheet>
  );
}
