import pg from 'pg';
import { startTcpProxy } from '../support/tcpProxy';

/** A proxy to the deployment's database, with the `url` that connects through it. */
export async function startDatabaseProxy(deployment) {
  const { host, port, user, password, database } = new pg.Client(deployment.database.url);
  const proxy = await startTcpProxy(
    host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port },
  );
  deployment.addCleanup(proxy.close);
  const credentials = [user, password ?? ''].map(encodeURIComponent).join(':');
  return { ...proxy, url: `postgres://${credentials}@127.0.0.1:${proxy.port}/${database}` };
}
