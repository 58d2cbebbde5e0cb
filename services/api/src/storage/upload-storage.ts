import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import type { Readable } from 'node:stream';
import { Refusal } from '@hiring/shared/api';
import type { Response } from 'express';
import multer, { type StorageEngine } from 'multer';
import pLimit from 'p-limit';

const SMALL_BYTES = 512 * 1024;
const inTurn = pLimit(4);
const inMemory = multer.memoryStorage();

const noRoom = (cause: Error): Refusal =>
  Object.assign(new Refusal(503, 'storage_unavailable', 'The server has no room for the file just now.'), {
    cause,
  });

/** A turn lasts until the call has been answered. */
function takeTurn(response: Response): Promise<void> {
  return new Promise((start) => {
    void inTurn(async () => {
      start();
      if (!response.closed) await once(response, 'close').catch(() => undefined);
    });
  });
}

async function spooled(stream: Readable, arrived: Promise<unknown>, response: Response): Promise<Buffer> {
  const name = path.join(os.tmpdir(), `hiring-upload-${randomUUID()}`);
  const file = await fs.open(name, 'wx+', 0o600);
  try {
    // Without a name it goes when it is closed, even by a crash.
    await fs.unlink(name);
    await fs.writeFile(file, stream);
    await arrived;
    await takeTurn(response);
    const { size } = await file.stat();
    return (await file.read(Buffer.alloc(size), 0, size, 0)).buffer;
  } finally {
    await file.close();
  }
}

/**
 * Anyone may upload a CV, so a crowd must not fill the memory. A large upload arrives in a temporary file,
 * however slowly, and only a few at a time are then taken into memory.
 */
export const uploadStorage: StorageEngine = {
  _handleFile(request, file, done) {
    if (Number(request.headers['content-length']) <= SMALL_BYTES)
      return inMemory._handleFile(request, file, done);
    // A sender who stops after the file must not hold a turn.
    const arrived = new Promise((resolve) =>
      request.complete ? resolve(true) : request.once('close', resolve),
    );
    spooled(file.stream, arrived, request.res as Response).then(
      (buffer) => done(null, { buffer, size: buffer.length }),
      (cause: NodeJS.ErrnoException) => done(cause.syscall ? noRoom(cause) : cause),
    );
  },
  _removeFile: (request, file, done) => inMemory._removeFile(request, file, done),
};
