import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet, EmptyPlaceholder, QueryBoundary } from '../../components';
import type { HierarchyBody } from '../../models/outline';
import type { EditorProps } from '../EditorProps';
import { FullScreenLayout } from '../shared/FullScreenLayout';
import { AddMemberSheet } from '../shared/members/AddMemberSheet';
import { EdgeSheet } from './components/EdgeSheet';
import { HierarchyToolbar } from './components/HierarchyToolbar';
import { NodeList } from './components/NodeList';
import { useHierarchyViewModel } from './viewmodel/useHierarchyViewModel';

export function HierarchyEditor(
  props: EditorProps<HierarchyBody>,
): ReactElement {
  const { t } = useTranslation();
  const viewModel = useHierarchyViewModel(props);
  const { rows, selectedRow, getModalProps } = viewModel;

  return (
    <FullScreenLayout
      {...props}
      variant="canvas"
      toolbar={rows.length > 0 && <HierarchyToolbar viewModel={viewModel} />}
    >
      <QueryBoundary query={viewModel.members}>
        {() =>
          rows.length === 0 ? (
            <EmptyPlaceholder
              icon="file-tree-outline"
              color="blue"
              title={t('hierarchy.empty.title')}
              message={t('hierarchy.empty.message')}
              action={{
                icon: 'plus',
                label: t('hierarchy.addObject'),
                onPress: () => viewModel.openAddSheet('addObject'),
              }}
            />
          ) : (
            <NodeList
              rows={rows}
              selectedId={selectedRow?.id}
              handlers={viewModel.rowHandlers}
            />
          )
        }
      </QueryBoundary>
      <AddMemberSheet
        {...getModalProps('add')}
        title={t(`hierarchy.${viewModel.addMode}`)}
        universeId={props.object.universeId}
        excludedIds={viewModel.excludedIds}
        onAdd={viewModel.addNodes}
      />
      <EdgeSheet
        {...getModalProps('edge')}
        row={selectedRow}
        parentRow={viewModel.parentRow}
        onSave={viewModel.actions.saveEdgeKind}
      />
      <ActionSheet
        {...getModalProps('menu')}
        title={selectedRow?.title ?? ''}
        actions={viewModel.actions.menuActions}
      />
    </FullScreenLayout>
  );
}
