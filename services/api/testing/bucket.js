import { once } from 'node:events';
import http from 'node:http';
import { buffer } from 'node:stream/consumers';

/** A stand-in for an S3 bucket, on loopback. Set `room` to the number of objects past which it refuses new ones. */
export async function startBucket() {
  const bucket = { objects: new Map(), room: Infinity };
  const server = http.createServer(async (request, reply) => {
    const [{ method, url }, { objects, room }, body] = [request, bucket, await buffer(request)];
    if (method === 'GET' && !objects.has(url)) return reply.writeHead(404).end('<Code>NoSuchKey</Code>');
    if (method === 'PUT' && !objects.has(url) && objects.size >= room) return reply.writeHead(403).end();
    if (method === 'PUT') objects.set(url, body);
    if (method === 'DELETE') objects.delete(url);
    reply.end(method === 'GET' ? objects.get(url) : undefined);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return Object.assign(bucket, {
    url: `http://key:secret@127.0.0.1:${server.address().port}/hiring`,
    stop: () => void server.close(),
  });
}
