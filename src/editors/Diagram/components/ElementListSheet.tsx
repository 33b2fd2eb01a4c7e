import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  BottomSheet,
  EmptyPlaceholder,
  ListRow,
  RowList,
  useDeferredAction,
  type ModalProps,
} from '../../../components';
import type { Connector, Shape } from '../../../models/objectTypes/diagram';
import { describeElement } from '../viewmodel/describeElement';

interface ElementListSheetProps
  extends Pick<ModalProps, 'isVisible' | 'onClose'> {
  title: string;
  emptyTitle: string;
  elements: readonly (Shape | Connector)[];
  /** Called after the sheet has hidden. */
  onPick: (elementId: string) => void;
}

export function ElementListSheet({
  elements,
  emptyTitle,
  onPick,
  ...sheetProps
}: ElementListSheetProps): ReactElement {
  const { t } = useTranslation();
  const { deferAction, runDeferredAction } = useDeferredAction();

  function pickElement(elementId: string): void {
    deferAction(() => onPick(elementId));
    sheetProps.onClose();
  }

  return (
    <BottomSheet
      {...sheetProps}
      isTall
      isScrollable={false}
      onHidden={runDeferredAction}
    >
      {elements.length === 0 ? (
        <EmptyPlaceholder
          icon="shape-outline"
          color="violet"
          title={emptyTitle}
        />
      ) : (
        <RowList
          items={elements}
          inset="icon"
          renderRow={element => (
            <ListRow
              {...describeElement(element, t)}
              onPress={() => pickElement(element.id)}
            />
          )}
        />
      )}
    </BottomSheet>
  );
}
