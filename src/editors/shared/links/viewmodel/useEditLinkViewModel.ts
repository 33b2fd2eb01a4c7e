import { useServices } from '../../../../hooks/useServices';
import { createLinkId, type Relation } from '../../../../models/links';
import type { PanelObject, RelationHandlers } from '../types';
import { useLinkForm, type LinkForm } from './useLinkForm';

export interface EditLinkOptions
  extends Pick<RelationHandlers, 'onLinkDeleted'> {
  object: PanelObject;
  /** A relation whose origin is `link`, or null while the sheet is closed. */
  relation: Relation | null;
  onClose: () => void;
}

interface EditLinkViewModel {
  form: LinkForm;
  saveKind: () => void;
  deleteLink: () => void;
}

export function useEditLinkViewModel({
  object,
  relation,
  onClose,
  onLinkDeleted,
}: EditLinkOptions): EditLinkViewModel {
  const { linkService } = useServices();
  const [source, target] =
    relation?.direction === 'incoming'
      ? [relation.object, object]
      : [object, relation?.object];
  const storedKind = relation?.name ?? '';
  const form = useLinkForm({
    initialKind: storedKind,
    fromTitle: source.title,
    toTitle: target?.title,
  });

  function submitWrite(write: (linkId: string) => Promise<unknown>): void {
    if (target === undefined) {
      return;
    }
    form.submitForm(async () => {
      await write(createLinkId(source.id, target.id, storedKind));
      onClose();
    });
  }

  function saveKind(): void {
    if (form.kind === storedKind) {
      onClose();
    } else {
      submitWrite(linkId => linkService.changeLinkKind(linkId, form.kind));
    }
  }

  function deleteLink(): void {
    submitWrite(linkId => linkService.deleteLink(linkId).then(onLinkDeleted));
  }

  return { form, saveKind, deleteLink };
}
