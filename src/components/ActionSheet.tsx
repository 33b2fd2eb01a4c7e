import type { ReactElement } from 'react';
import { BottomSheet } from './BottomSheet';
import type { IconAction } from './IconButton';
import { ListRow } from './ListRow';
import type { ModalProps } from './ModalLayer';
import { RowGroup } from './RowGroup';
import type { SheetHeaderProps } from './SheetHeader';
import { useDeferredAction } from './useDeferredAction';

export interface SheetAction extends IconAction {
  description?: string;
  isDestructive?: boolean;
}

interface ActionSheetProps extends ModalProps, SheetHeaderProps {
  actions: readonly SheetAction[];
}

/** A menu. The chosen action runs after the sheet has hidden, so it may open a modal or a picker. */
export function ActionSheet({
  actions,
  onHidden,
  ...sheetProps
}: ActionSheetProps): ReactElement {
  const { deferAction, runDeferredAction } = useDeferredAction();

  function selectAction(action: SheetAction): void {
    deferAction(action.onPress);
    sheetProps.onClose();
  }

  function runPendingAction(): void {
    runDeferredAction();
    onHidden?.();
  }

  return (
    <BottomSheet {...sheetProps} onHidden={runPendingAction}>
      <RowGroup inset="icon">
        {actions.map(action => (
          <ListRow
            key={action.label}
            icon={action.icon}
            title={action.label}
            subtitle={action.description}
            titleColor={action.isDestructive ? 'error' : undefined}
            disabled={action.disabled}
            onPress={() => selectAction(action)}
          />
        ))}
      </RowGroup>
    </BottomSheet>
  );
}
