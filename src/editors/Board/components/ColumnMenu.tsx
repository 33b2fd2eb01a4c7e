import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet, OptionSheet, PromptDialog } from '../../../components';
import {
  TASK_STATUSES,
  type TaskStatus,
} from '../../../models/objectTypes/task';
import { findAdjacentColumn } from '../../../services/boards/boardColumns';
import type {
  BoardViewModel,
  ColumnView,
} from '../viewmodel/useBoardViewModel';

const STATUS_CHOICES = ['none', ...TASK_STATUSES] as const;

interface ColumnMenuProps {
  board: BoardViewModel;
  column: ColumnView;
}

export function ColumnMenu({ board, column }: ColumnMenuProps): ReactElement {
  const { id, name, status, hasCards } = column;
  const { columns, getModalProps, openModal } = board;
  const { t } = useTranslation();
  const adjacentColumn = findAdjacentColumn({ columns }, id);
  const deleteDescription = adjacentColumn
    ? t('board.deleteDescription', { name: adjacentColumn.name })
    : t('board.lastColumnDescription');
  const formatStatus = (choice: TaskStatus | 'none'): string =>
    choice === 'none'
      ? t('board.status.none')
      : t(`fields.task.statuses.${choice}`);

  return (
    <>
      <ActionSheet
        {...getModalProps('columnMenu')}
        title={name}
        actions={[
          {
            icon: 'link-variant-plus',
            label: t('members.addExisting'),
            onPress: () => openModal('addExisting'),
          },
          {
            icon: 'pencil-outline',
            label: t('common.rename'),
            onPress: () => openModal('renameColumn'),
          },
          {
            icon: 'progress-check',
            label: t('board.status.title'),
            description: formatStatus(status ?? 'none'),
            onPress: () => openModal('columnStatus'),
          },
          {
            icon: 'lightning-bolt-outline',
            label: t('triggers.drop.action'),
            description: column.dropHint,
            onPress: () => openModal('dropAutomations'),
          },
          {
            icon: 'arrow-left',
            label: t('board.moveLeft'),
            disabled: column === columns.at(0),
            onPress: () => board.moveColumn(id, -1),
          },
          {
            icon: 'arrow-right',
            label: t('board.moveRight'),
            disabled: column === columns.at(-1),
            onPress: () => board.moveColumn(id, 1),
          },
          {
            icon: 'trash-can-outline',
            label: t('board.deleteColumn'),
            description: hasCards ? deleteDescription : undefined,
            isDestructive: true,
            disabled: hasCards && !adjacentColumn,
            onPress: () => board.deleteColumn(id),
          },
        ]}
      />
      <PromptDialog
        {...getModalProps('renameColumn')}
        title={t('board.renameColumn')}
        label={t('board.columnName')}
        initialValue={name}
        confirmLabel={t('common.save')}
        canSubmit={value => value !== ''}
        onSubmit={value => board.renameColumn(id, value)}
      />
      <OptionSheet
        {...getModalProps('columnStatus')}
        title={t('board.status.title')}
        subtitle={t('board.status.subtitle', { name })}
        options={STATUS_CHOICES.map(value => ({
          value,
          label: formatStatus(value),
        }))}
        value={status ?? 'none'}
        onChange={choice =>
          board.setColumnStatus(id, choice === 'none' ? null : choice)
        }
      />
    </>
  );
}
