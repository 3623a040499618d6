import { TestPhone } from '../TestPhone';
import { startTestServer, TEST_START_INSTANT, type TestServer } from '../testServer';

/** Runs one server for the enclosing suite, and resets its clock before each test. */
export function setUpTestServer(storageKind: 'postgres' | 'memory' = 'postgres') {
  const server = {} as TestServer;
  beforeAll(async () => {
    Object.assign(server, await startTestServer(storageKind));
  });
  beforeEach(() => server.clock.setNow(TEST_START_INSTANT));
  afterAll(() => server.stop());
  return server;
}

/** Returns a function that signs a person in on a new phone, which is closed after the test. */
export function setUpTestPhones(server: TestServer) {
  const phones: TestPhone[] = [];
  afterEach(() => Promise.all(phones.splice(0).map(phone => phone.close())));
  return async function openPhone(person) {
    const phone = new TestPhone(server);
    phones.push(phone);
    await phone.signIn(person);
    return phone;
  };
}
