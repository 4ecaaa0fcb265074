import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import pg from 'pg';

/** A loopback proxy to the database that can hold back all traffic, as a hung host does. */
export async function startDatabaseProxy(deployment) {
  const { host, port, user, password, database } = new pg.Client(deployment.database.url);
  const target = host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port };
  let heldChunks = null;

  function forwardTraffic(source, destination) {
    source.on('data', (chunk) =>
      heldChunks ? heldChunks.push([destination, chunk]) : destination.write(chunk),
    );
    for (const event of ['error', 'close']) source.on(event, () => destination.destroy());
  }

  const proxy = createServer({ noDelay: true }, (client) => {
    const upstream = connect(target);
    forwardTraffic(client, upstream);
    forwardTraffic(upstream, client);
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  deployment.addCleanup(() => proxy.close());
  const credentials = [user, password ?? ''].map(encodeURIComponent).join(':');
  return {
    url: `postgres://${credentials}@127.0.0.1:${proxy.address().port}/${database}`,
    holdTraffic: () => (heldChunks = []),
    releaseTraffic() {
      for (const [destination, chunk] of heldChunks) destination.write(chunk);
      heldChunks = null;
    },
  };
}
