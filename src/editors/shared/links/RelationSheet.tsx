import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomSheet, Notice } from '../../../components';
import type { PanelObject, RelationHandlers } from './types';
import { useRelationSheetViewModel } from './viewmodel/useRelationSheetViewModel';

interface RelationSheetProps extends Pick<RelationHandlers, 'onOpenObject'> {
  object: PanelObject;
  title: string;
  /** The content is a virtualised list, which scrolls itself. */
  hasList?: boolean;
  isVisible: boolean;
  onClose: () => void;
  children: (handlers: RelationHandlers) => ReactNode;
}

/** A sheet of relation rows. It offers Undo in its footer, because it covers the snackbar. */
export function RelationSheet({
  object,
  hasList = false,
  onOpenObject,
  children,
  ...sheetProps
}: RelationSheetProps): ReactElement {
  const { t } = useTranslation();
  const { handlers, deletedLink, undoErrorMessage, restoreLink, handleHidden } =
    useRelationSheetViewModel(sheetProps.onClose, onOpenObject);

  return (
    <BottomSheet
      {...sheetProps}
      subtitle={object.title || t('objects.untitled')}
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
