import { expect, test, vi } from 'vitest';
import { log } from '../logging/log';
import { OutsideService } from './outside-service';

test('while a service is away, one call waits for it and the others are refused by its name', async () => {
  log.level = 'silent';
  const service = new OutsideService('mail_unavailable', 'mail server');
  const refusal = { status: 503, code: 'mail_unavailable', message: expect.stringContaining('mail server') };
  await expect(service.call(() => Promise.reject(new Error('Refused')))).rejects.toMatchObject(refusal);

  let comeBack;
  const waiting = service.call(() => new Promise((resolve) => (comeBack = resolve)));
  const other = vi.fn(async () => 'sent');
  await expect(service.call(other)).rejects.toMatchObject(refusal);
  expect(other).not.toHaveBeenCalled();

  comeBack();
  await waiting;
  expect(await Promise.all([service.call(other), service.call(other)])).toEqual(['sent', 'sent']);
});
