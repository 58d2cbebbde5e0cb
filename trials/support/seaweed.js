import { spawn } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { AwsClient } from 'aws4fetch';
import { unusedPort } from '../../services/api/testing/installed.js';
import { until } from '../../services/api/testing/product.js';

const KEYS = { accessKeyId: 'trial', secretAccessKey: 'trial-secret' };

/** Starts SeaweedFS's `weed` with one bucket, and gives its STORAGE_URL. `undo` takes each step that stops it. */
export async function startStore(undo) {
  const dir = fs.mkdtempSync(path.join(os.tmpdir(), 'hiring-s3-'));
  undo(() => fs.rmSync(dir, { recursive: true, force: true }));
  const credentials = [{ accessKey: KEYS.accessKeyId, secretKey: KEYS.secretAccessKey }];
  fs.writeFileSync(
    `${dir}/s3.json`,
    JSON.stringify({ identities: [{ name: 'trial', credentials, actions: ['Admin', 'Read', 'Write'] }] }),
  );
  const ports = {};
  for (const part of ['master', 'volume', 'filer', 's3']) {
    for (const name of [`${part}.port`, `${part}.port.grpc`]) ports[name] = await unusedPort();
  }
  const options = {
    ...ports,
    dir,
    ip: '127.0.0.1',
    'ip.bind': '127.0.0.1',
    's3.config': `${dir}/s3.json`,
    'master.volumeSizeLimitMB': 64,
    'master.telemetry': false,
    's3.port.iceberg': 0,
  };
  const flags = Object.entries(options).map(([name, value]) => `-${name}=${value}`);
  const weed = spawn('weed', ['server', '-s3', ...flags], { cwd: dir, stdio: 'ignore' });
  await once(weed, 'spawn');
  undo(() => weed.kill('SIGKILL'));
  const bucket = `127.0.0.1:${ports['s3.port']}/hiring`;
  const client = new AwsClient({ ...KEYS, service: 's3', region: 'us-east-1', retries: 0 });
  await until(
    'the store',
    () =>
      client.fetch(`http://${bucket}`, { method: 'PUT' }).then(
        ({ ok }) => ok,
        () => false,
      ),
    120,
  );
  return `http://${KEYS.accessKeyId}:${KEYS.secretAccessKey}@${bucket}`;
}
