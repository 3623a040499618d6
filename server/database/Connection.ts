import type { Pool, PoolClient, QueryResult, QueryResultRow } from 'pg';
import { translateDatabaseError } from './translateDatabaseError';

// Updates differ in their set of columns, so the number of distinct statements needs a bound.
const MAX_PREPARED_STATEMENT_COUNT = 600;

const statementNames = new Map<string, string>();

function getStatementName(text: string): string | undefined {
  if (!statementNames.has(text) && statementNames.size < MAX_PREPARED_STATEMENT_COUNT) {
    statementNames.set(text, `statement_${statementNames.size}`);
  }
  return statementNames.get(text);
}

/** Prepares each statement that has parameters, and reports failures as API errors. */
export class Connection {
  private readonly client: Pool | PoolClient;

  constructor(client: Pool | PoolClient) {
    this.client = client;
  }

  async query<Row extends QueryResultRow>(
    text: string,
    values?: unknown[],
  ): Promise<QueryResult<Row>> {
    try {
      return await this.client.query<Row>({ text, values, name: values && getStatementName(text) });
    } catch (error) {
      throw translateDatabaseError(error);
    }
  }

  async queryRow<Row extends QueryResultRow>(text: string, values: unknown[]): Promise<Row> {
    const [row] = (await this.query<Row>(text, values)).rows;
    if (row === undefined) {
      throw new Error(`statement returned no row: ${text}`);
    }
    return row;
  }
}
