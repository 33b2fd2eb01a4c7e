import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { ObjectPickerList } from '../../../cards/picker/ObjectPickerList';
import {
  BottomSheet,
  Button,
  Notice,
  useIsKeyboardVisible,
} from '../../../components';
import { RelationChooser } from './RelationChooser';
import type { LinksPanelProps } from './types';
import { useLinkPickerViewModel } from './viewmodel/useLinkPickerViewModel';

/** Below this window height at normal text size, a grid of relations would hide the results. */
const MIN_GRID_WINDOW_HEIGHT = 660;

interface LinkPickerSheetProps extends LinksPanelProps {
  isVisible: boolean;
  onClose: () => void;
}

export function LinkPickerSheet({
  isVisible,
  onClose,
  ...panelProps
}: LinkPickerSheetProps): ReactElement {
  const { t } = useTranslation();
  const { form, target, selectTarget, clearTarget, resetPicker, addLink } =
    useLinkPickerViewModel(panelProps, onClose);
  const { id, title } = panelProps.object;
  const { height, fontScale } = useWindowDimensions();
  const isKeyboardVisible = useIsKeyboardVisible();
  const isHeightLimited =
    isKeyboardVisible || height / fontScale < MIN_GRID_WINDOW_HEIGHT;
  // While the user types a search, the results need the space above the keyboard.
  const isSearching = isKeyboardVisible && target === null;

  return (
    <BottomSheet
      isVisible={isVisible}
      title={t('links.add')}
      subtitle={t('links.from', { title: title || t('objects.untitled') })}
      isTall
      isScrollable={false}
      onClose={onClose}
      onHidden={resetPicker}
      footer={
        !isSearching && (
          <>
            <RelationChooser
              direction="outgoing"
              isSingleRow={isHeightLimited}
              value={form.selection}
              onChange={form.setSelection}
            />
            {form.error && <Notice tone="error" {...form.error} />}
            <Button
              label={t('links.add')}
              disabled={target === null || !form.canSubmit}
              isLoading={form.isSubmitting}
              onPress={addLink}
            />
          </>
        )
      }
    >
      <ObjectPickerList
        indicator="radio"
        excludedIds={[id]}
        selectedIds={target ? [target.id] : []}
        onPressObject={selectTarget}
        onSearchTextChange={clearTarget}
      />
    </BottomSheet>
  );
}
