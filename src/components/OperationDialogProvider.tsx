import {
  createContext,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { useTranslation } from 'react-i18next';
import { useRequiredContext } from '../hooks/useRequiredContext';
import type { ActiveOperation } from '../models/operations';
import { Dialog } from './Dialog';
import { OperationProgress } from './OperationProgress';

export type SetActiveOperation = (operation: ActiveOperation | null) => void;

const OperationDialogContext = createContext<SetActiveOperation | null>(null);
OperationDialogContext.displayName = 'OperationDialogContext';

/** The dialog belongs to no screen, because Undo can start an operation after its screen has closed. */
export function OperationDialogProvider({
  children,
}: PropsWithChildren): ReactElement {
  const { t } = useTranslation();
  const [operation, setOperation] = useState<ActiveOperation | null>(null);

  return (
    <OperationDialogContext value={setOperation}>
      {children}
      <Dialog
        isVisible={operation !== null}
        title={operation?.title ?? ''}
        onClose={() => operation?.onCancel()}
      >
        {operation && (
          <OperationProgress
            label={t('universes.progressLabel')}
            {...operation}
          />
        )}
      </Dialog>
    </OperationDialogContext>
  );
}

/** Returns the function that shows an operation's progress in the dialog. Null hides it. */
export function useOperationDialog(): SetActiveOperation {
  return useRequiredContext(OperationDialogContext);
}
