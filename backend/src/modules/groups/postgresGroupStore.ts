import DataLoader from 'dataloader';
import { MAX_POINTS_PER_GROUP, POINT_LIFETIME_MS } from '../../../../contracts/groups';
import { createDatabase } from '../../database/createDatabase';
import type { GroupStore } from './groupStore';

/** Small batches let PostgreSQL work on one while the replies of another are being sent. */
const MAX_CODES_PER_QUERY = 16;

const SELECT_POINT_LISTS = `
  SELECT concat(
    '{"serverTime":"', (SELECT to_char(now() AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')),
    '","points":[', (
      SELECT string_agg(point_json, ',' ORDER BY id) FROM group_points
      WHERE code = requested.code AND expires_at > now()
    ), ']}'
  ) AS json
  FROM unnest($1::text[]) WITH ORDINALITY AS requested (code, code_index)
  ORDER BY code_index`;

/** Locked rows are being replaced, or deleted by another process. */
const DELETE_EXPIRED_POINTS = `
  DELETE FROM group_points WHERE (code, id) IN (
    SELECT code, id FROM group_points WHERE expires_at <= now() FOR UPDATE SKIP LOCKED
  )`;

export function createPostgresGroupStore(databaseUrl: string): GroupStore {
  const { executeQuery, close } = createDatabase(databaseUrl);

  async function selectPointLists(codes: readonly string[]): Promise<string[]> {
    const rows = await executeQuery<{ json: string }>({
      name: 'select_point_lists',
      text: SELECT_POINT_LISTS,
      values: [codes],
    });
    return rows.map(row => row.json);
  }

  // The polls of one event loop iteration share a query. Nothing is cached, so no read is stale.
  const pointListLoader = new DataLoader(selectPointLists, {
    cache: false,
    maxBatchSize: MAX_CODES_PER_QUERY,
    batchScheduleFn: setImmediate,
  });

  return {
    async checkAvailability() {
      await executeQuery({ text: 'SELECT FROM group_points LIMIT 0' });
    },
    async savePoint({ id, code, memberId, displayName, lat, lon, note, sequenceNumber }) {
      const pointValues = [id, code, memberId, displayName, lat, lon, note, sequenceNumber];
      const [{ result }] = await executeQuery({
        text: 'SELECT save_group_point($1, $2, $3, $4, $5, $6, $7, $8, $9, $10) AS result',
        values: [...pointValues, POINT_LIFETIME_MS, MAX_POINTS_PER_GROUP],
      });
      return result;
    },
    async deletePoint({ code, id, sequenceNumber }) {
      await executeQuery({
        text: `DELETE FROM group_points
          WHERE code = $1 AND id = $2 AND sequence_number <= coalesce($3, sequence_number)`,
        values: [code, id, sequenceNumber],
      });
    },
    getPointListJson: code => pointListLoader.load(code),
    async deleteExpiredPoints() {
      await executeQuery({ text: DELETE_EXPIRED_POINTS });
    },
    close,
  };
}
