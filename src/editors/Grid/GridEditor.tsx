import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PhotoAccessDialog } from '../../cards/images/PhotoAccessDialog';
import { QueryBoundary, useStyles } from '../../components';
import {
  GRID_AXES,
  listObjectIds,
  type GridBody,
} from '../../models/objectTypes/grid';
import type { EditorProps } from '../EditorProps';
import { DropAutomationSheet } from '../shared/automations/DropAutomationSheet';
import { CardsSkeleton } from '../shared/CardsSkeleton';
import { FullScreenLayout } from '../shared/FullScreenLayout';
import { AddMemberSheet } from '../shared/members/AddMemberSheet';
import { CardFieldsSheet } from './components/CardFieldsSheet';
import { CellMenu } from './components/CellMenu';
import { GridCanvas } from './components/GridCanvas';
import { GridToolbar } from './components/GridToolbar';
import { HeaderDialog } from './components/HeaderDialog';
import { MoveCellSheet } from './components/MoveCellSheet';
import { TrackMenu } from './components/TrackMenu';
import { createStyles } from './styles/GridEditor.styles';
import { useGridViewModel } from './viewmodel/useGridViewModel';
import { useSlotLabels } from './viewmodel/useSlotLabels';

export function GridEditor(props: EditorProps<GridBody>): ReactElement {
  const { object } = props;
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const grid = useGridViewModel(props);
  const { formatPosition } = useSlotLabels();
  const { selectedSlot } = grid;

  return (
    <FullScreenLayout
      {...props}
      variant="canvas"
      toolbar={<GridToolbar grid={grid} />}
    >
      <View style={styles.page}>
        <QueryBoundary query={grid.query} skeleton={<CardsSkeleton />}>
          {() => <GridCanvas grid={grid} />}
        </QueryBoundary>
      </View>
      <CellMenu grid={grid} />
      {GRID_AXES.map(axis => (
        <TrackMenu key={axis} grid={grid} axis={axis} />
      ))}
      <HeaderDialog grid={grid} />
      <MoveCellSheet grid={grid} />
      {selectedSlot.cell?.kind === 'object' && (
        <CardFieldsSheet grid={grid} card={selectedSlot.cell} />
      )}
      <AddMemberSheet
        {...grid.getModalProps('addObject')}
        title={t('grid.addObject')}
        universeId={object.universeId}
        excludedIds={[object.id, ...listObjectIds(object.body)]}
        isMultiple={false}
        onAdd={source => grid.addObject(selectedSlot, source)}
      />
      <DropAutomationSheet
        {...props}
        {...grid.getModalProps('dropAutomations')}
        trigger={grid.getDropTrigger(selectedSlot.position)}
        subtitle={formatPosition(selectedSlot)}
      />
      <PhotoAccessDialog {...grid.accessDialog} />
    </FullScreenLayout>
  );
}
