import { useState } from 'react';

type Members = readonly { id: string }[];

export interface MemberPaging {
  isShown: (member: { id: string }) => boolean;
  showMore: (group: Members) => void;
}

/**
 * Each group starts with one page mounted, so the controls below it are in reach.
 * The rest is hidden by id, so a member that is added or moved later stays in
 * view. Paging restarts when `resetKey` changes.
 */
export function useMemberPaging(
  groups: readonly Members[],
  pageSize: number,
  resetKey: string,
): MemberPaging {
  function createState(): { resetKey: string; hiddenIds: Set<string> } {
    const hiddenMembers = groups.flatMap(group => group.slice(pageSize));
    return { resetKey, hiddenIds: new Set(hiddenMembers.map(({ id }) => id)) };
  }

  const [state, setState] = useState(createState);
  if (state.resetKey !== resetKey) {
    setState(createState());
  }

  function showMore(group: Members): void {
    const hiddenIds = new Set(state.hiddenIds);
    const hiddenMembers = group.filter(({ id }) => hiddenIds.has(id));
    hiddenMembers.slice(0, pageSize).forEach(({ id }) => hiddenIds.delete(id));
    setState({ resetKey, hiddenIds });
  }

  return { isShown: ({ id }) => !state.hiddenIds.has(id), showMore };
}
