import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { request } from 'node:http';

import { createApiClient, createRecord, signIn } from '../test/server/apiClient';
import { createDeployment, type Deployment } from '../test/server/serverProcess';

describe('the server process', () => {
  let deployment: Deployment;

  beforeEach(async () => {
    deployment = await createDeployment();
  });
  afterEach(() => deployment.close());

  it('refuses to start without its sign-in settings', async () => {
    await expect(deployment.startServer({ OIDC_ISSUER: '', OIDC_CLIENT_ID: '' })).rejects.toThrow(
      /exited with 1.*OIDC_ISSUER: is required.*OIDC_CLIENT_ID: is required/s,
    );
  });

  it('shares sessions, records and files with a copy that starts at the same time', async () => {
    const [firstServer, secondServer] = await Promise.all([
      deployment.startServer(),
      deployment.startServer(),
    ]);
    const firstClient = await signIn(firstServer);
    const secondClient = createApiClient(secondServer.url, firstClient);
    const record = createRecord();
    const bytes = randomBytes(64);

    await firstClient.pushRecords([record]);
    await firstClient.uploadPart(record.id, 0, bytes);

    expect(await secondClient.pullAllRecords()).toEqual([record]);
    expect(await secondClient.downloadPart(record.id, 0)).toEqual(bytes);
  });

  it('finishes a request in progress before it exits on SIGTERM', async () => {
    const server = await deployment.startServer();
    const { sessionToken } = await signIn(server);
    const requestLog = server.waitForLog(/\/sync\/push/);
    const push = request(`${server.url}/sync/push`, {
      method: 'POST',
      headers: { authorization: `Bearer ${sessionToken}`, 'content-type': 'application/json' },
    });
    push.flushHeaders();
    await requestLog;

    const shutdownLog = server.waitForLog(/Shutting down/);
    const exit = server.stop();
    await shutdownLog;
    push.end(JSON.stringify({ records: [createRecord()] }));
    const [response] = await once(push, 'response');
    response.resume();

    expect(response.statusCode).toBe(200);
    expect(await exit).toBe(0);
  });

  it('keeps serving after PostgreSQL has closed its connections', async () => {
    const client = await signIn(await deployment.startServer());

    await deployment.database.runQuery(`select pg_terminate_backend(pid, 60000)
      from pg_stat_activity
      where datname = current_database() and usename = current_user and pid <> pg_backend_pid()`);

    expect(await client.pullAllRecords()).toEqual([]);
  });
});
