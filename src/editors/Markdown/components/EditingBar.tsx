import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  BottomBar,
  IconButton,
  SegmentedControl,
  useIsKeyboardVisible,
  useStyles,
} from '../../../components';
import type { ViewMode } from '../../../webviews/markdown/protocol';
import { createStyles } from '../styles/bars.styles';
import type { MarkdownViewModel } from '../viewmodel/useMarkdownViewModel';
import { FormatTools } from './FormatTools';

const VIEW_MODES: ViewMode[] = ['formatted', 'source', 'reading'];

interface EditingBarProps {
  viewModel: MarkdownViewModel;
  hasViewModes: boolean;
}

export function EditingBar({
  viewModel,
  hasViewModes,
}: EditingBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const isKeyboardVisible = useIsKeyboardVisible();
  const isReading = viewModel.mode === 'reading';
  // Above the keyboard there is space for one row only.
  const hasModeRow = hasViewModes && (isReading || !isKeyboardVisible);

  const trailingButton = (
    <>
      <View style={styles.separator} />
      {isKeyboardVisible ? (
        <IconButton
          icon="keyboard-close-outline"
          color="textSecondary"
          label={t('editor.hideKeyboard')}
          onPress={viewModel.hideKeyboard}
        />
      ) : (
        <IconButton
          icon="magnify"
          color="textSecondary"
          label={t('notes.find.title')}
          onPress={viewModel.find.openFind}
        />
      )}
    </>
  );

  return (
    <BottomBar>
      {!isReading && (
        <View style={styles.row}>
          <FormatTools
            activeFormats={viewModel.activeFormats}
            onSelectTool={viewModel.selectTool}
          />
          {!hasModeRow && trailingButton}
        </View>
      )}
      {hasModeRow && (
        <View style={styles.row}>
          <SegmentedControl
            label={t('notes.view')}
            options={VIEW_MODES.map(value => ({
              value,
              label: t(`notes.modes.${value}`),
            }))}
            value={viewModel.mode}
            onChange={viewModel.setMode}
            style={styles.mainControl}
          />
          {trailingButton}
        </View>
      )}
    </BottomBar>
  );
}
