import { useMemo } from 'react';
import type { QueryResult } from '../components';
import { indexById } from '../models/arrays';
import type { ObjectListItem } from '../models/objectList';
import type { DataObject } from '../models/records';
import {
  useListMemberObjectsQuery,
  useListMembersQuery,
} from '../store/membersApi';

/** Omits deleted and missing members. */
export type MembersById<Member = ObjectListItem> = ReadonlyMap<string, Member>;

/** The cache key ignores order, so reordering members starts no new query. */
function sortIds(memberIds: readonly string[]): string[] {
  return [...new Set(memberIds)].sort();
}

function useIndexedResult<Member extends { id: string }>({
  data,
  error,
  refetch,
}: QueryResult<Member[]>): QueryResult<MembersById<Member>> {
  const membersById = useMemo(() => data && indexById(data), [data]);
  return { data: membersById, error, refetch };
}

/** Reads headers and link counts at once. When `memberIds` changes, `data` stays until the next result. */
export function useMembers(
  memberIds: readonly string[],
): QueryResult<MembersById> {
  return useIndexedResult(useListMembersQuery(sortIds(memberIds)));
}

/** Like `useMembers`, with the bodies that `ObjectCard` needs. */
export function useMemberObjects(
  memberIds: readonly string[],
): QueryResult<MembersById<DataObject>> {
  return useIndexedResult(useListMemberObjectsQuery(sortIds(memberIds)));
}

/** Returns the members in the order of `memberIds`. */
export function listLiveMembers<Member>(
  memberIds: readonly string[],
  membersById: MembersById<Member> | undefined,
): Member[] {
  return [...new Set(memberIds)].flatMap(id => membersById?.get(id) ?? []);
}
