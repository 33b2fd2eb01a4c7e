import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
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
  // While the user types a search, the results need the space above the keyboard.
  const isSearching = useIsKeyboardVisible() && target === null;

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
