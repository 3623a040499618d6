import { setUpTestServer } from '../../../dev/harness/__tests__/fixtures';
import { executeSql } from '../../../dev/harness/testServer';

const server = setUpTestServer();

async function listNames(statement) {
  return (await executeSql(server, null, statement)).rows.map(row => row.name);
}

it('is tested under an owner whom row-level security binds', async () => {
  expect(
    await listNames(
      'select rolname as name from pg_roles where rolname = current_user and (rolsuper or rolbypassrls)',
    ),
  ).toEqual([]);
});

it('forces row-level security on every table except the migration log', async () => {
  const unprotectedTables = await listNames(`
    select relname as name from pg_class
    where relnamespace = 'public'::regnamespace and relkind = 'r'
      and not (relrowsecurity and relforcerowsecurity)`);
  expect(unprotectedTables).toEqual(['schema_migrations']);
});

it('gives the request role a separate policy for each operation', async () => {
  const combinedPolicies = await listNames(`
    select tablename as name from pg_policies where cmd = 'ALL' and 'homeroam_request' = any(roles)`);
  expect(combinedPolicies).toEqual([]);
});

it('grants the request role no update of keys, ownership, roles or the subscription', async () => {
  const updatableColumns = await listNames(`
    select table_name || '.' || column_name as name from information_schema.column_privileges
    where grantee = 'homeroam_request' and privilege_type = 'UPDATE' and column_name in (
      'id', 'household_id', 'owner_id', 'created_by', 'role', 'subscription_status', 'subscription_expires_at')`);
  expect(updatableColumns).toEqual([]);
});

it('has no restrictive policy, which would also bind the table owner through role membership', async () => {
  expect(
    await listNames(`select tablename as name from pg_policies where permissive = 'RESTRICTIVE'`),
  ).toEqual([]);
});

it('lets PUBLIC execute no definer function', async () => {
  const publicFunctions = await listNames(`
    select proname as name from pg_proc
    where pronamespace = 'public'::regnamespace and prosecdef and has_function_privilege('public', oid, 'execute')`);
  expect(publicFunctions).toEqual([]);
});

it('fixes the search_path of every definer function', async () => {
  const unfixedFunctions = await listNames(`
    select proname as name from pg_proc
    where pronamespace = 'public'::regnamespace and prosecdef and proconfig is null`);
  expect(unfixedFunctions).toEqual([]);
});
