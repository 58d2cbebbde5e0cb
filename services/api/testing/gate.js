// Stands between the server and a service on loopback, and makes that service seem to go away.
import { once } from 'node:events';
import net from 'node:net';

/** `url` is the service's address with the gate's port in it. */
export async function gateTo(address) {
  const url = new URL(address);
  const target = Number(url.port);
  const sockets = new Set();
  let isSilent = false;

  const server = net.createServer({ noDelay: true }, (caller) => {
    const service = !isSilent && net.connect({ port: target, host: '127.0.0.1', noDelay: true });
    for (const socket of service ? [caller, service] : [caller]) {
      sockets.add(socket.on('error', () => undefined).on('close', () => sockets.delete(socket)));
    }
    if (!service) return void caller.resume();
    caller.pipe(service).pipe(caller);
    caller.on('close', () => service.destroy());
    service.on('close', () => caller.destroy());
  });
  const listen = (port) => once(server.listen(port, '127.0.0.1'), 'listening');
  await listen(0);
  url.port = server.address().port;

  return {
    url: url.href,
    /** As a stopped program does. */
    refuse() {
      server.close();
      for (const socket of sockets) socket.destroy();
    },
    /** As a frozen machine does. The connections that are open now never answer again. */
    hang() {
      isSilent = true;
      for (const socket of sockets) socket.unpipe().resume();
    },
    async reopen() {
      isSilent = false;
      if (!server.listening) await listen(Number(url.port));
    },
  };
}
