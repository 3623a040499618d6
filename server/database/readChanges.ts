import { COLLECTION_NAMES, type CollectionName, type Row } from '../../domain/collections';
import type { Actor } from '../../domain/core/mutation';
import type { RowsByCollection } from '../../domain/core/tables';
import { getLocalDate } from '../../domain/dates/zonedTime';
import type { SyncResponse } from '../../domain/sync/protocol';
import { getRetentionStartDate } from '../../domain/tasks/retention';
import type { Caller } from '../storage';
import { formatSyncCursor, parseSyncCursor, type SyncCursor } from '../syncCursor';
import type { Connection } from './Connection';
import { beginSync, type RequestSession } from './requestSession';
import { TABLES } from './tableNames';

type Changes = Pick<SyncResponse, 'rows' | 'deletedIds'>;

// The SQL form of listUnretainedOccurrenceIds, so that years of history stay in the database.
const RETAINED_OCCURRENCES_STATEMENT = `${TABLES.taskOccurrences.selectStatement}
  and (due_date >= $2 or (series_id, due_date) in (
    select series_id, max(due_date) from task_occurrences
    where household_id = $1 and due_date < $3 group by series_id
  ))`;

const READABLE_IDS_STATEMENT = COLLECTION_NAMES.map(
  name => `select from ${TABLES[name].tableName} where household_id = $1 and id = any($2)`,
).join(' union all ');

async function readSnapshot(connection: Connection, actor: Actor, now: Date): Promise<Changes> {
  const today = getLocalDate(now, actor.timezone);
  const rows: Partial<Record<CollectionName, Row[]>> = {};
  for (const collection of COLLECTION_NAMES) {
    const result =
      collection === 'taskOccurrences'
        ? await connection.query<Row>(RETAINED_OCCURRENCES_STATEMENT, [
            actor.householdId,
            getRetentionStartDate(today),
            today,
          ])
        : await connection.query<Row>(TABLES[collection].selectStatement, [actor.householdId]);
    rows[collection] = result.rows;
  }
  return { rows: rows as RowsByCollection, deletedIds: [] };
}

async function readDelta(
  connection: Connection,
  { householdId, version }: SyncCursor,
  tableNames: string[],
): Promise<Changes> {
  const values = [householdId, version];

  const rows: Partial<Record<CollectionName, Row[]>> = {};
  for (const collection of COLLECTION_NAMES.filter(name =>
    tableNames.includes(TABLES[name].tableName),
  )) {
    const result = await connection.query<Row>(
      // The upper bound tells the planner that few rows match, however large the household is.
      `${TABLES[collection].selectStatement} and row_version > $2 and row_version <= $3`,
      [...values, Number.MAX_SAFE_INTEGER],
    );
    if (result.rows.length > 0) {
      rows[collection] = result.rows;
    }
  }
  let deletedIds: string[] = [];
  if (tableNames.includes('tombstones')) {
    const tombstones = await connection.query<{ id: string }>(
      'select id from tombstones where household_id = $1 and row_version > $2',
      values,
    );
    const readableIds = new Set(
      Object.values(rows)
        .flat()
        .map(row => row.id),
    );
    deletedIds = tombstones.rows.map(row => row.id).filter(id => !readableIds.has(id));
  }
  return { rows: rows as RowsByCollection, deletedIds };
}

/** A client can give rows of two collections one id. A phone would then delete both for either. */
async function isAnyIdReadable(
  connection: Connection,
  householdId: string,
  ids: string[],
): Promise<boolean> {
  if (ids.length === 0) {
    return false;
  }
  return (await connection.query(READABLE_IDS_STATEMENT, [householdId, ids])).rowCount !== 0;
}

function isUsableCursor(
  cursor: SyncCursor,
  { actor, version, accessVersion }: RequestSession,
): boolean {
  return (
    cursor.householdId === actor.householdId &&
    cursor.personId === actor.personId &&
    cursor.version >= accessVersion &&
    cursor.version <= version
  );
}

export async function readChanges(
  connection: Connection,
  caller: Caller,
  cursorText: string | null,
): Promise<SyncResponse> {
  const cursor = parseSyncCursor(cursorText);
  const { session, tableNames } = await beginSync(connection, caller, cursor?.version ?? 0);
  const nextCursor = formatSyncCursor({ ...session.actor, version: session.version });
  if (cursor !== null && isUsableCursor(cursor, session)) {
    const delta =
      cursor.version === session.version
        ? { rows: {}, deletedIds: [] }
        : await readDelta(connection, cursor, tableNames);
    if (!(await isAnyIdReadable(connection, cursor.householdId, delta.deletedIds))) {
      return { cursor: nextCursor, isSnapshot: false, ...delta };
    }
  }
  return {
    cursor: nextCursor,
    isSnapshot: true,
    ...(await readSnapshot(connection, session.actor, caller.now)),
  };
}
