import { once } from 'node:events';
import net from 'node:net';
import { PrismaPg } from '@prisma/adapter-pg';
import { expect, onTestFinished, test } from 'vitest';
import { PrismaClient } from '../generated/client';
import { isOutage } from './errors';

test("a connection that is reset under Prisma's raw SQL is an outage", async () => {
  const server = net.createServer((socket) => socket.once('data', () => socket.resetAndDestroy()));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void server.close());
  const adapter = new PrismaPg({ host: '127.0.0.1', port: server.address().port, user: 'hiring' });
  expect(await new PrismaClient({ adapter }).$executeRaw`SELECT 1`.catch(isOutage)).toBe(true);
});
