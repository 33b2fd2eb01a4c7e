import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { ObjectPickerList } from '../../../cards/picker/ObjectPickerList';
import { TypeGrid } from '../../../cards/typeGrid/TypeGrid';
import {
  BottomSheet,
  Button,
  Notice,
  useIsKeyboardVisible,
} from '../../../components';
import { RelationChooser } from './RelationChooser';
import {
  useLinkPickerViewModel,
  type LinkPickerInput,
} from './viewmodel/useLinkPickerViewModel';

/** Below this window height at normal text size, a grid of relations would hide the results. */
const MIN_GRID_WINDOW_HEIGHT = 660;

interface LinkPickerSheetProps extends LinkPickerInput {
  isVisible: boolean;
  onClose: () => void;
}

export function LinkPickerSheet({
  isVisible,
  onClose,
  ...panelProps
}: LinkPickerSheetProps): ReactElement {
  const { t } = useTranslation();
  const viewModel = useLinkPickerViewModel(panelProps, onClose);
  const { form, target, isChoosingType } = viewModel;
  const { id, title, universeId } = panelProps.object;
  const { height, fontScale } = useWindowDimensions();
  const isKeyboardVisible = useIsKeyboardVisible();
  const isHeightLimited =
    isKeyboardVisible || height / fontScale < MIN_GRID_WINDOW_HEIGHT;
  // While the user types a search, the results need the space above the keyboard.
  const isSearching = isKeyboardVisible && target === null && !isChoosingType;
  // In a short window, an error takes the space of the buttons instead of the results.
  const isErrorCompact = isHeightLimited && Boolean(form.error);
  const hasAddButton = !isChoosingType && (form.canSubmit || !isErrorCompact);

  return (
    <BottomSheet
      isVisible={isVisible}
      title={t('links.add')}
      subtitle={t('links.from', { title: title || t('objects.untitled') })}
      action={
        isChoosingType
          ? { label: t('members.addExisting'), onPress: viewModel.showSearch }
          : undefined
      }
      isTall
      isScrollable={isChoosingType}
      onClose={onClose}
      onHidden={viewModel.handleHidden}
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
            {hasAddButton && (
              <Button
                label={t('links.add')}
                disabled={target === null || !form.canSubmit}
                isLoading={form.isSubmitting}
                onPress={viewModel.addLink}
              />
            )}
          </>
        )
      }
    >
      {isChoosingType ? (
        <TypeGrid
          universeId={universeId}
          onSelectType={viewModel.createTarget}
        />
      ) : (
        <ObjectPickerList
          indicator="radio"
          excludedIds={[id]}
          selectedIds={target ? [target.id] : []}
          createAction={
            isErrorCompact
              ? undefined
              : {
                  label: t('universes.newObject.title'),
                  onCreate: viewModel.showTypes,
                }
          }
          onPressObject={viewModel.selectTarget}
          onSearchTextChange={viewModel.clearTarget}
        />
      )}
    </BottomSheet>
  );
}
