import { once } from 'node:events';
import http from 'node:http';
import https from 'node:https';

/** A reverse proxy on loopback that hands calls to `targets` in turn. With a certificate, it ends TLS. */
export async function startProxy(port, targets, certificate) {
  let turn = 0;
  const proxy = certificate ? https.createServer(certificate) : http.createServer();
  proxy.on('request', (request, response) => {
    const { method, url, socket } = request;
    const callers = [request.headers['x-forwarded-for'] ?? [], socket.remoteAddress].flat();
    const headers = {
      ...request.headers,
      'x-forwarded-for': callers.join(', '),
      'x-forwarded-proto': certificate ? 'https' : 'http',
    };
    const forward = (reply) => reply.pipe(response.writeHead(reply.statusCode, reply.headers));
    request.pipe(http.request(targets[turn++ % targets.length] + url, { method, headers }, forward));
  });
  await once(proxy.listen(port, '127.0.0.1'), 'listening');
  return { stop: () => proxy.close().closeAllConnections() };
}
