import type { ObjectHeader } from '../../src/models/records';
import { InvalidQueryError } from '../../src/services/query/queryErrors';
import type { QueryService } from '../../src/services/query/QueryService';
import type { QueryRequest } from '../../src/services/query/resolver';

/** Reads the results as one page. Throws `InvalidQueryError`. */
export async function listAllMatches(
  queryService: QueryService,
  request: QueryRequest,
): Promise<ObjectHeader[]> {
  const { count, error } = await queryService.countResults(request);
  if (error !== null) {
    throw new InvalidQueryError(request.text, error, {
      ...error,
      replacement: error.fix?.replacement,
    });
  }
  const { rows } = await queryService.runQuery(request, null, count);
  return rows.map(row => row.header);
}
