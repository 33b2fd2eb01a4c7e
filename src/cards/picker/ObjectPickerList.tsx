import type { ReactElement, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextInput } from 'react-native';
import {
  ActionRow,
  EmptyPlaceholder,
  QueryBoundary,
  RowGroup,
  RowList,
  SearchField,
  SectionHeader,
  useStyles,
} from '../../components';
import type { ObjectHeader } from '../../models/records';
import { ObjectPickerRow, type SelectionIndicator } from './ObjectPickerRow';
import { createStyles } from './styles/ObjectPickerList.styles';
import {
  useObjectPickerViewModel,
  type ObjectPickerFilter,
  type PickerOption,
} from './useObjectPickerViewModel';

export interface CreateAction {
  /** Such as "New task". */
  label: string;
  /** Receives the search text, which may be empty. */
  onCreate: (title: string) => void;
}

interface ObjectPickerListProps extends ObjectPickerFilter {
  searchRef?: Ref<TextInput>;
  indicator: SelectionIndicator;
  selectedIds: readonly string[];
  createAction?: CreateAction;
  onPressObject: (object: ObjectHeader) => void;
  onSearchTextChange?: () => void;
}

/** The search field and results of a picker. It fills a tall sheet that does not scroll. */
export function ObjectPickerList({
  searchRef,
  indicator,
  selectedIds,
  createAction,
  onPressObject,
  onSearchTextChange,
  ...filter
}: ObjectPickerListProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const viewModel = useObjectPickerViewModel(filter);
  const { searchText, isSearching, hasNextPage } = viewModel;
  const title = searchText.trim();

  function renderOptions(options: PickerOption[]): ReactElement {
    if (options.length === 0 && !hasNextPage) {
      const state = isSearching ? 'noMatches' : 'noObjects';
      return (
        <EmptyPlaceholder
          icon={isSearching ? 'magnify' : 'shape-outline'}
          title={t(`objectPicker.${state}.title`)}
          message={t(`objectPicker.${state}.message`)}
        />
      );
    }
    return (
      <RowList
        // Each search starts at the top of its results.
        key={title}
        items={options}
        onEndReached={viewModel.loadNextPage}
        header={
          <SectionHeader
            label={t(
              isSearching ? 'objectPicker.allUniverses' : 'objectPicker.recent',
            )}
            detail={
              isSearching && !hasNextPage
                ? t('objectPicker.count', { count: options.length })
                : undefined
            }
          />
        }
        renderRow={option => (
          <ObjectPickerRow
            option={option}
            indicator={indicator}
            isSelected={selectedIds.includes(option.id)}
            onPress={() => onPressObject(option.object)}
          />
        )}
      />
    );
  }

  return (
    <>
      <View style={styles.controls}>
        <SearchField
          ref={searchRef}
          label={t('objectPicker.search')}
          value={searchText}
          onChangeText={text => {
            viewModel.setSearchText(text);
            onSearchTextChange?.();
          }}
        />
        {createAction && (
          <RowGroup>
            <ActionRow
              label={
                isSearching
                  ? t('objectPicker.create', {
                      label: createAction.label,
                      title,
                    })
                  : createAction.label
              }
              onPress={() => createAction.onCreate(title)}
            />
          </RowGroup>
        )}
      </View>
      <QueryBoundary query={viewModel.options}>{renderOptions}</QueryBoundary>
    </>
  );
}
