import { useSnackbar } from '../../../components';
import type { DataObject } from '../../../models/records';
import type { EditActions } from '../../../services/editing/EditActions';
import {
  applyChange,
  invertChange,
} from '../../../services/editing/objectChanges';

type UndoableUpdate<Body> = (
  applyUpdate: (body: Body) => Body,
  message: string,
) => void;

/** Updates the body and shows a snackbar whose Undo reverts that update alone, even after later edits. */
export function useUndoableUpdate<Body>(
  session: EditActions<Body>,
): UndoableUpdate<Body> {
  const { showSnackbar } = useSnackbar();

  return (applyUpdate, message) =>
    session.updateObject(before => {
      const after = { ...before, body: applyUpdate(before.body) };
      const inverse = invertChange({ before, after });
      showSnackbar({
        message,
        onUndo: () =>
          session.updateObject(
            current => applyChange(current, inverse) as DataObject<Body>,
          ),
      });
      return after;
    });
}
