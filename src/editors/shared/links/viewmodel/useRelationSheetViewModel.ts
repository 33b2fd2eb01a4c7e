import { useState } from 'react';
import { useDeferredAction, useSubmission } from '../../../../components';
import { useOpenNewObject } from '../../../../hooks/useOpenNewObject';
import { useServices } from '../../../../hooks/useServices';
import type { Link } from '../../../../models/records';
import type { RelationHandlers } from '../types';

interface RelationSheetViewModel {
  handlers: RelationHandlers;
  deletedLink: Link | null;
  undoErrorMessage: string | undefined;
  restoreLink: (link: Link) => void;
  closeThenRun: (action: () => void) => void;
  handleHidden: () => void;
}

export function useRelationSheetViewModel(
  onClose: () => void,
  onOpenObject: RelationHandlers['onOpenObject'],
): RelationSheetViewModel {
  const { linkService } = useServices();
  const openNewObject = useOpenNewObject();
  const { errorMessage, setErrorMessage, submitAction } = useSubmission();
  const [deletedLink, setDeletedLink] = useState<Link | null>(null);
  const { deferAction, runDeferredAction } = useDeferredAction();

  function setUndoTarget(link: Link | null): void {
    setDeletedLink(link);
    setErrorMessage(undefined);
  }

  function restoreLink(link: Link): void {
    setDeletedLink(null);
    submitAction(() => linkService.restoreLink(link));
  }

  // iOS dismisses nested modals one at a time, so a screen opens after this sheet has hidden.
  function closeThenRun(action: () => void): void {
    deferAction(action);
    onClose();
  }

  function handleHidden(): void {
    setUndoTarget(null);
    runDeferredAction();
  }

  return {
    handlers: {
      onOpenObject: objectId => closeThenRun(() => onOpenObject(objectId)),
      onOpenNewObject: newObject =>
        closeThenRun(() => openNewObject(newObject)),
      onLinkDeleted: setUndoTarget,
    },
    deletedLink,
    undoErrorMessage: errorMessage,
    restoreLink,
    closeThenRun,
    handleHidden,
  };
}
