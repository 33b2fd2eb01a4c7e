import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  IsInBarContext,
  Notice,
  ScreenHeader,
  useIsTextLarge,
  useStyles,
} from '../../../components';
import type { IconAction } from '../../../components/IconButton';
import { createStyles } from '../styles/EditorHeader.styles';
import type { ObjectEditorViewModel } from '../viewmodel/useObjectEditorViewModel';

export function EditorHeader({
  viewModel,
}: {
  viewModel: ObjectEditorViewModel;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const isTextLarge = useIsTextLarge();
  const { state, type, errorMessage } = viewModel;
  const { unseenConflict, openConflict } = viewModel.history;
  const isEditable = state.object?.deletedAt === null && !viewModel.isReadOnly;
  const actions: IconAction[] = [
    {
      icon: 'arrow-u-left-top',
      label: t('common.undo'),
      disabled: !state.canUndo,
      onPress: viewModel.undoEdit,
    },
    {
      icon: 'dots-horizontal',
      label: t('common.moreActions'),
      onPress: viewModel.openMenu,
    },
  ];

  return (
    <IsInBarContext value>
      <ScreenHeader
        title={type?.name}
        tile={type && { icon: type.icon, color: type.color }}
        actions={isEditable ? actions : []}
        onBack={viewModel.goBack}
      />
      <View style={styles.notices}>
        {isEditable && errorMessage !== undefined && (
          <Notice
            tone="error"
            title={t(
              state.isDirty ? 'editor.saveFailed' : 'common.refreshError',
            )}
            message={errorMessage}
            action={{
              label: t('common.retry'),
              onPress: viewModel.retryOperation,
            }}
            style={styles.notice}
          />
        )}
        {isEditable && unseenConflict && (
          <Notice
            tone="warning"
            title={t(
              unseenConflict.isFromThisDevice
                ? 'conflicts.notice.thisDevice'
                : 'conflicts.notice.otherDevice',
            )}
            message={isTextLarge ? undefined : t('conflicts.notice.message')}
            action={{
              label: t('conflicts.notice.compare'),
              onPress: () => openConflict(unseenConflict.id),
            }}
            style={styles.notice}
          />
        )}
      </View>
    </IsInBarContext>
  );
}
