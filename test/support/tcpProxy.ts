import { once } from 'node:events';
import { connect, createServer } from 'node:net';

/** A loopback proxy that can hold back all traffic, as a hung host does. `target` is the options of net.connect. */
export async function startTcpProxy(target) {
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
  return {
    port: proxy.address().port,
    close: () => proxy.close(),
    holdTraffic: () => (heldChunks = []),
    releaseTraffic() {
      for (const [destination, chunk] of heldChunks) destination.write(chunk);
      heldChunks = null;
    },
  };
}
