import { useTranslation } from 'react-i18next';
import { usePickImage } from '../../../cards/images/usePickImage';
import { useSnackbar, type ModalProps } from '../../../components';
import { usePlatform } from '../../../hooks/usePlatform';
import type { DropTrigger } from '../../../models/automations/triggers';
import {
  findCell,
  MAX_GRID_SIZE,
  type GridAxis,
  type GridBody,
  type GridPosition,
} from '../../../models/objectTypes/grid';
import type { MemberSource } from '../../../services/containers/members';
import {
  addImageCell,
  moveCell,
  normalizeGrid,
  removeCell,
  setCardFieldKeys,
  setCell,
} from '../../../services/grids/gridCells';
import {
  canInsertTrack,
  deleteTrack,
  insertTrack,
} from '../../../services/grids/gridTracks';
import { getAddress } from '../../../services/grids/trackIds';
import type { EditorProps } from '../../EditorProps';
import { useDropAutomations } from '../../shared/automations/useDropAutomations';
import { useUndoableUpdate } from '../../shared/items/useUndoableUpdate';
import { useAddMembers } from '../../shared/members/useAddMembers';
import type { GridSlot } from './gridSlots';

export interface GridActions {
  addObject: (slot: GridSlot, source: MemberSource) => Promise<boolean>;
  saveHeader: (slot: GridSlot, text: string, detail: string) => void;
  /** Fills the empty `slot`, then other free ones. */
  addImages: (slot: GridSlot) => Promise<void>;
  replaceImage: (slot: GridSlot) => Promise<void>;
  accessDialog: ModalProps;
  /** Every cell that is dragged or moved by menu goes through here. */
  moveCell: (cellId: string, target: GridPosition) => void;
  getDropTrigger: (position: GridPosition) => DropTrigger;
  /** Says what a drop runs, if anything. */
  getDropHint: (position: GridPosition) => string | undefined;
  removeCell: (cellId: string) => void;
  setFieldKeys: (objectIds: string[], fieldKeys: string[]) => void;
  insertTrack: (axis: GridAxis, index: number) => void;
  deleteTrack: (axis: GridAxis, index: number) => void;
}

export function useGridActions(props: EditorProps<GridBody>): GridActions {
  const { object, session } = props;
  const { t } = useTranslation();
  const { idGenerator } = usePlatform();
  const { showSnackbar } = useSnackbar();
  const { pickImage, pickImages, accessDialog } = usePickImage();
  const addMembers = useAddMembers(props);
  const updateWithUndo = useUndoableUpdate(session);
  const { formatDropHint, runDropAutomations } = useDropAutomations();

  function updateGrid(applyUpdate: (body: GridBody) => GridBody): void {
    session.updateBody(body => applyUpdate(normalizeGrid(body)));
  }

  function createBaseCell({
    cell,
    position,
  }: GridSlot): GridPosition & { id: string } {
    return { ...position, id: cell?.id ?? idGenerator.createId() };
  }

  function saveImageCell(
    slot: GridSlot,
    assetKey: string,
    insertCell: typeof setCell,
  ): Promise<void> {
    return session.runTransaction((transaction, grid) => {
      const body = insertCell(grid.body, {
        ...createBaseCell(slot),
        kind: 'image',
        ref: assetKey,
      });
      return transaction.saveObjects([{ ...grid, body }]);
    });
  }

  function getDropTrigger(position: GridPosition): DropTrigger {
    return {
      kind: 'gridDrop',
      objectId: object.id,
      ...getAddress(object.body, position),
    };
  }

  /** The cell that a swap displaces fires no trigger. */
  async function moveCellAndRunAutomations(
    cellId: string,
    target: GridPosition,
  ): Promise<void> {
    const { cells } = normalizeGrid(object.body);
    const cell = cells.find(({ id }) => id === cellId);
    if (cell === findCell(cells, target)) {
      return;
    }
    updateGrid(body => moveCell(body, cellId, target));
    if (cell?.kind === 'object' && (await session.flushDraft())) {
      await runDropAutomations(getDropTrigger(target), cell.ref);
    }
  }

  return {
    addObject: (slot, source) =>
      addMembers(source, (body, [ref]) =>
        setCell(body, { ...createBaseCell(slot), kind: 'object', ref }),
      ),
    saveHeader: (slot, text, detail) =>
      updateGrid(body =>
        setCell(body, {
          ...createBaseCell(slot),
          kind: 'header',
          text,
          detail,
        }),
      ),
    addImages: slot =>
      pickImages(({ assetKey }) => saveImageCell(slot, assetKey, addImageCell)),
    replaceImage: slot =>
      pickImage(({ assetKey }) => saveImageCell(slot, assetKey, setCell)),
    accessDialog,
    moveCell: moveCellAndRunAutomations,
    getDropTrigger,
    getDropHint: position => formatDropHint(getDropTrigger(position)),
    removeCell: cellId =>
      updateWithUndo(
        body => removeCell(normalizeGrid(body), cellId),
        t('grid.removed'),
      ),
    setFieldKeys: (objectIds, fieldKeys) =>
      updateGrid(body => setCardFieldKeys(body, objectIds, fieldKeys)),
    insertTrack: (axis, index) => {
      if (canInsertTrack(object.body, axis)) {
        updateGrid(body => insertTrack(body, axis, index));
      } else {
        showSnackbar({
          message: t(`grid.${axis}.limit`, { limit: MAX_GRID_SIZE[axis] }),
        });
      }
    },
    deleteTrack: (axis, index) =>
      updateWithUndo(
        body => deleteTrack(normalizeGrid(body), axis, index),
        t(`grid.${axis}.deleted`),
      ),
  };
}
