import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextInput } from 'react-native';
import {
  AppText,
  Button,
  EmptyPlaceholder,
  FramedInput,
  IconTile,
  Notice,
  Screen,
  ScreenHeader,
  useStyles,
  type IconAction,
  type IconName,
} from '../../../components';
import type { CustomType } from '../../../models/records';
import type { ScreenParamList } from '../../../navigation/types';
import { createStyles } from '../styles/TypeForm.styles';
import { useTypeEditorViewModel } from '../viewmodel/useTypeEditorViewModel';
import { ColorSection } from './ColorSection';
import { FieldsSection } from './FieldsSection';
import { IconSection } from './IconSection';
import { TypeModals } from './TypeModals';

interface TypeFormProps {
  params: ScreenParamList['TypeEditor'];
  allTypes: readonly CustomType[];
}

export function TypeForm({ params, allTypes }: TypeFormProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const nameInputRef = useRef<TextInput>(null);
  const viewModel = useTypeEditorViewModel(params, allTypes);
  const { draft, isNew, isMissing, visibleNameError } = viewModel;
  const { name, color } = draft.details;
  const icon = draft.details.icon as IconName;
  const menuAction: IconAction = {
    icon: 'dots-horizontal',
    label: t('common.moreActions'),
    onPress: () => viewModel.showModal('menu'),
  };

  function finishEditing(): void {
    if (draft.nameError) {
      nameInputRef.current?.focus();
    }
    viewModel.finishEditing();
  }

  const footer = (isNew || draft.saveError !== undefined) && (
    <>
      {draft.saveError !== undefined && (
        <Notice
          tone="error"
          title={t('editor.saveFailed')}
          message={draft.saveError}
          action={{ label: t('common.retry'), onPress: draft.retrySave }}
        />
      )}
      {isNew && <Button label={t('common.done')} onPress={finishEditing} />}
    </>
  );

  return (
    <Screen
      isScrollable
      header={
        <ScreenHeader
          title={t(isNew ? 'typeEditor.newTitle' : 'typeEditor.editTitle')}
          actions={isNew || isMissing ? [] : [menuAction]}
          onBack={viewModel.goBack}
        />
      }
      footer={footer}
    >
      {isMissing ? (
        <EmptyPlaceholder
          icon="trash-can-outline"
          title={t('typeEditor.missing')}
          message={t('typeEditor.missingHint')}
        />
      ) : (
        <>
          <View style={styles.nameRow}>
            <IconTile icon={icon} color={color} size="large" />
            <FramedInput
              ref={nameInputRef}
              aria-label={t('typeEditor.name')}
              placeholder={t('typeEditor.name')}
              variant="heading"
              autoFocus={isNew}
              enterKeyHint="done"
              value={name}
              isInvalid={visibleNameError !== undefined}
              trailing={
                !isNew && (
                  <AppText
                    variant="caption"
                    color="textSecondary"
                    style={styles.objectCount}
                  >
                    {t('typeEditor.objectCount', {
                      count: viewModel.objectCount,
                    })}
                  </AppText>
                )
              }
              onChangeText={viewModel.changeName}
              style={styles.nameInput}
            />
          </View>
          {visibleNameError ? (
            <Notice
              tone="error"
              title={visibleNameError}
              style={styles.nameError}
            />
          ) : null}
          <IconSection
            value={icon}
            onChange={nextIcon => draft.updateDetails({ icon: nextIcon })}
          />
          <ColorSection
            value={color}
            onChange={nextColor => draft.updateDetails({ color: nextColor })}
          />
          <FieldsSection draft={draft} />
        </>
      )}
      <TypeModals viewModel={viewModel} />
    </Screen>
  );
}
