import type { ReactElement } from 'react';
import { ObjectRow } from '../../cards/ObjectRow';
import { getRowDefinition } from '../../cards/rows';
import {
  ActionSheet,
  AddButton,
  QueryBoundary,
  RowList,
  Screen,
  ScreenHeader,
} from '../../components';
import { useFormatters } from '../../hooks/useFormatters';
import type { ScreenParamList, ScreenProps } from '../../navigation/types';
import { EmptyList } from './components/EmptyList';
import { MonthTotalRow } from './components/MonthTotalRow';
import { SortBar } from './components/SortBar';
import { useObjectListViewModel } from './viewmodel/useObjectListViewModel';

function ObjectList({
  universeId,
  typeId,
}: ScreenParamList['ObjectList']): ReactElement {
  const { formatRelativeTime } = useFormatters();
  const viewModel = useObjectListViewModel(universeId, typeId);
  const { type, universeName, objects, menu, hint, createObject } = viewModel;
  const tile = { icon: type.icon, color: type.color };

  return (
    <Screen
      header={
        <ScreenHeader
          title={type.pluralName}
          tile={tile}
          actions={viewModel.headerActions}
          onBack={viewModel.goBack}
        />
      }
    >
      <QueryBoundary query={objects}>
        {items =>
          items.length === 0 ? (
            <EmptyList
              type={type}
              universeName={universeName}
              hint={hint}
              onCreate={createObject}
            />
          ) : (
            <>
              <RowList
                items={items}
                header={
                  <>
                    {typeId === 'timelog' && (
                      <MonthTotalRow universeId={universeId} />
                    )}
                    <SortBar
                      countLabel={viewModel.countLabel}
                      universeName={universeName}
                      sort={viewModel.sort}
                      onSelectKey={viewModel.selectSortKey}
                    />
                  </>
                }
                renderRow={object => (
                  <ObjectRow
                    object={object}
                    hasCheckbox
                    detail={formatRelativeTime(object.updatedAt)}
                    linkCount={object.linkCount}
                    onPress={() => viewModel.openObject(object.id)}
                    onLongPress={() => menu.openMenu(object)}
                  />
                )}
                inset={getRowDefinition(typeId).completion ? 'icon' : 'tile'}
                hasAddButton
                onEndReached={objects.loadNextPage}
              />
              <AddButton label={type.createLabel} onPress={createObject} />
            </>
          )
        }
      </QueryBoundary>
      <ActionSheet
        isVisible={menu.isVisible}
        title={menu.title}
        tile={tile}
        actions={menu.actions}
        onClose={menu.closeMenu}
      />
    </Screen>
  );
}

/** Navigation reuses the screen with new params. The key discards the previous list's rows and scroll offset. */
export function ObjectListScreen({
  route: { params },
}: ScreenProps<'ObjectList'>): ReactElement {
  return (
    <ObjectList key={`${params.universeId}/${params.typeId}`} {...params} />
  );
}
