import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomSheet, Notice, type ButtonAction } from '../../../components';
import type { PanelObject, RelationHandlers } from './types';
import { useRelationSheetViewModel } from './viewmodel/useRelationSheetViewModel';

interface RelationSheetProps extends Pick<RelationHandlers, 'onOpenObject'> {
  object: PanelObject;
  title: string;
  /** The content is a virtualised list, which scrolls itself. */
  hasList?: boolean;
  /** A button in the header. It runs after the sheet has hidden. */
  action?: ButtonAction;
  isVisible: boolean;
  onClose: () => void;
  children: (handlers: RelationHandlers) => ReactNode;
}

/** A sheet of relation rows. It offers Undo in its footer, because it covers the snackbar. */
export function RelationSheet({
  object,
  hasList = false,
  action,
  onOpenObject,
  children,
  ...sheetProps
}: RelationSheetProps): ReactElement {
  const { t } = useTranslation();
  const {
    handlers,
    deletedLink,
    undoErrorMessage,
    restoreLink,
    closeThenRun,
    handleHidden,
  } = useRelationSheetViewModel(sheetProps.onClose, onOpenObject);

  return (
    <BottomSheet
      {...sheetProps}
      subtitle={object.title || t('objects.untitled')}
      action={
        action && { ...action, onPress: () => closeThenRun(action.onPress) }
      }
      isTall={hasList}
      isScrollable={!hasList}
      onHidden={handleHidden}
      footer={
        deletedLink ? (
          <Notice
            tone="info"
            title={t('links.removed')}
            action={{
              label: t('common.undo'),
              onPress: () => restoreLink(deletedLink),
            }}
          />
        ) : (
          undoErrorMessage && <Notice tone="error" title={undoErrorMessage} />
        )
      }
    >
      {children(handlers)}
    </BottomSheet>
  );
}
