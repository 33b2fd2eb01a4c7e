import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ObjectPickerSheet } from '../../../cards/picker/ObjectPickerSheet';
import {
  BottomSheet,
  ListRow,
  Notice,
  QueryBoundary,
  RowGroup,
} from '../../../components';
import { SlotChooser } from '../../../editors/Grid/components/SlotChooser';
import { useSlotLabels } from '../../../editors/Grid/viewmodel/useSlotLabels';
import { useSlotRows } from '../../../editors/Grid/viewmodel/useSlotRows';
import type { DropTrigger } from '../../../models/automations/triggers';
import type { BoardBody } from '../../../models/objectTypes/board';
import type { GridBody } from '../../../models/objectTypes/grid';
import type { DataObject } from '../../../models/records';
import { normalizeGrid } from '../../../services/grids/gridCells';
import { getAddress } from '../../../services/grids/trackIds';
import type { TriggerViewModel } from './useTriggerViewModel';

interface ChooserProps {
  container: DataObject;
  onChoose: (trigger: DropTrigger) => void;
}

function ColumnChooser({ container, onChoose }: ChooserProps): ReactElement {
  const { t } = useTranslation();
  const { columns } = container.body as BoardBody;

  if (columns.length === 0) {
    return (
      <Notice
        tone="info"
        title={t('triggers.noColumns.title')}
        message={t('triggers.noColumns.message')}
      />
    );
  }
  return (
    <RowGroup inset="icon">
      {columns.map(({ id, name }) => (
        <ListRow
          key={id}
          icon="view-column-outline"
          title={name}
          onPress={() =>
            onChoose({
              kind: 'boardDrop',
              objectId: container.id,
              columnId: id,
            })
          }
        />
      ))}
    </RowGroup>
  );
}

function CellChooser({ container, onChoose }: ChooserProps): ReactElement {
  const body = normalizeGrid(container.body as GridBody);
  const { query, rows } = useSlotRows(body);
  const { formatLabel } = useSlotLabels();

  return (
    <QueryBoundary query={query}>
      {() => (
        <SlotChooser
          rows={rows}
          formatLabel={formatLabel}
          onChoose={({ position }) =>
            onChoose({
              kind: 'gridDrop',
              objectId: container.id,
              ...getAddress(body, position),
            })
          }
        />
      )}
    </QueryBoundary>
  );
}

interface DropTargetSheetsProps {
  viewModel: TriggerViewModel;
  onChange: (trigger: DropTrigger) => void;
}

export function DropTargetSheets({
  viewModel,
  onChange,
}: DropTargetSheetsProps): ReactElement {
  const { container, getModalProps, selectContainer } = viewModel;
  const { t } = useTranslation();

  function chooseTarget(trigger: DropTrigger): void {
    getModalProps(trigger.kind === 'boardDrop' ? 'column' : 'cell').onClose();
    onChange(trigger);
  }

  return (
    <>
      <ObjectPickerSheet
        {...getModalProps('boardDrop')}
        title={t('triggers.choose.board')}
        typeId="board"
        onPick={([{ id }]) => selectContainer(id, 'column')}
      />
      <BottomSheet
        {...getModalProps('column')}
        title={t('triggers.choose.column')}
        subtitle={container?.title}
      >
        {container?.typeId === 'board' && (
          <ColumnChooser container={container} onChoose={chooseTarget} />
        )}
      </BottomSheet>
      <ObjectPickerSheet
        {...getModalProps('gridDrop')}
        title={t('triggers.choose.grid')}
        typeId="grid"
        onPick={([{ id }]) => selectContainer(id, 'cell')}
      />
      <BottomSheet
        {...getModalProps('cell')}
        title={t('triggers.choose.cell')}
        subtitle={container?.title}
      >
        {container?.typeId === 'grid' && (
          <CellChooser container={container} onChoose={chooseTarget} />
        )}
      </BottomSheet>
    </>
  );
}
