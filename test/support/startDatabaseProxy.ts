import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { Client } from 'pg';

/** `disconnected` resets every connection. `stalled` keeps them open and forwards nothing. */
type ProxyMode = 'forwarding' | 'disconnected' | 'stalled';

/** A TCP proxy on loopback, with which a test cuts its own connections to PostgreSQL. */
export async function startDatabaseProxy(databaseUrl: string) {
  const { host, port, user, password, database } = new Client(databaseUrl);
  const sockets = new Set<Socket>();
  let mode: ProxyMode = 'forwarding';

  function forwardData(source: Socket, target: Socket) {
    sockets.add(source.setNoDelay());
    source.on('data', data => mode === 'forwarding' && target.write(data));
    source.on('error', () => target.destroy());
    source.on('close', () => {
      sockets.delete(source);
      target.destroy();
    });
  }

  const server = createServer(downstream => {
    if (mode === 'disconnected') {
      downstream.destroy();
      return;
    }
    const upstream = connect(
      host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port },
    );
    forwardData(downstream, upstream);
    forwardData(upstream, downstream);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const proxyUrl = new URL(
    `postgres://127.0.0.1:${(server.address() as AddressInfo).port}/${database}`,
  );
  proxyUrl.username = encodeURIComponent(user ?? '');
  proxyUrl.password = encodeURIComponent(password ?? '');
  proxyUrl.search = databaseUrl.split('?')[1];
  ['host', 'port'].forEach(name => proxyUrl.searchParams.delete(name));

  function setMode(nextMode: ProxyMode) {
    mode = nextMode;
    if (mode === 'disconnected') {
      sockets.forEach(socket => socket.destroy());
    }
  }

  return {
    databaseUrl: proxyUrl.href,
    setMode,
    async close() {
      setMode('disconnected');
      await once(server.close(), 'close');
    },
  };
}
