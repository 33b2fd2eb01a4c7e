import { useActionRunner } from '../../../hooks/useActionRunner';
import {
  addMembers,
  type InsertMembers,
  type MemberSource,
} from '../../../services/containers/members';
import type { EditorProps } from '../../EditorProps';

/** Resolves to whether the members were added. It never rejects. */
export type AddMembers<Body> = (
  source: MemberSource,
  insertMembers: InsertMembers<Body>,
) => Promise<boolean>;

/** A new member and the container's change are one undo step. A free limit opens Upgrade. */
export function useAddMembers<Body>({
  session,
}: EditorProps<Body>): AddMembers<Body> {
  const runAction = useActionRunner();

  return (source, insertMembers) =>
    runAction(() =>
      session.runTransaction((transaction, container) =>
        addMembers(transaction, container, source, insertMembers),
      ),
    );
}
