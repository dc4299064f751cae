import {once} from 'node:events';
import {connect, createServer} from 'node:net';
import {HOST} from '../../dev/stack/environment.mjs';

/** Forwards connections to `targetUrl` and injects network faults. */
export class TcpProxy {
  isReachable = true;
  /** Each filter gets a chunk and returns `forward`, `drop` or `disconnect`. */
  filterRequest = () => 'forward';
  filterResponse = () => 'forward';
  connections = new Set();

  async start(targetUrl) {
    const url = new URL(targetUrl);
    const target = {host: url.hostname, port: Number(url.port || 3306), noDelay: true};
    this.server = createServer({noDelay: true}, client => this.acceptConnection(client, target));
    await once(this.server.listen(0, HOST), 'listening');

    url.host = `${HOST}:${this.server.address().port}`;
    this.url = url.href.replace(/\/$/, '');
    return this;
  }

  acceptConnection(client, target) {
    if (!this.isReachable) {
      client.destroy();
      return;
    }

    const upstream = connect(target);
    const connection = {
      upstream,
      close: () => [client, upstream].forEach(socket => socket.destroy()),
    };
    const relayChunks = (source, destination, getAction) => {
      source.on('data', chunk =>
        ({forward: () => destination.write(chunk), disconnect: connection.close})[
          getAction(chunk)
        ]?.(),
      );
      source.on('error', connection.close).on('end', () => destination.end());
    };
    relayChunks(client, upstream, chunk => this.filterRequest(chunk));
    relayChunks(upstream, client, chunk => this.filterResponse(chunk));
    this.connections.add(connection);
    client.on('close', () => this.connections.delete(connection));
  }

  setReachable(isReachable) {
    this.isReachable = isReachable;
    if (!isReachable) {
      this.connections.forEach(connection => connection.close());
    }
  }

  async stop() {
    this.setReachable(false);
    await once(this.server.close(), 'close');
  }
}
