// One hire whose calls alternate between two servers, on one PostgreSQL and one S3 store (SeaweedFS's `weed`).
import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import http from 'node:http';
import os from 'node:os';
import path from 'node:path';
import { AwsClient } from 'aws4fetch';
import { attach, databaseUrlIn, installation, start, unusedPort } from '../services/api/testing/installed.js';
import { until } from '../services/api/testing/product.js';
import { wholeHire } from './whole-hire.js';

const undo = [];
const KEYS = { accessKeyId: 'trial', secretAccessKey: 'trial-secret' };

async function startStore() {
  const dir = fs.mkdtempSync(path.join(os.tmpdir(), 'hiring-s3-'));
  undo.push(() => fs.rmSync(dir, { recursive: true, force: true }));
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
  undo.push(() => weed.kill('SIGKILL'));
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

async function startBalancer(port, targets) {
  let turn = 0;
  const balancer = http.createServer((request, response) => {
    const { method, headers, url } = request;
    const forward = (reply) => reply.pipe(response.writeHead(reply.statusCode, reply.headers));
    request.pipe(http.request(targets[turn++ % targets.length] + url, { method, headers }, forward));
  });
  await once(balancer.listen(port, '127.0.0.1'), 'listening');
  undo.push(() => balancer.close().closeAllConnections());
}

try {
  const PORT = await unusedPort();
  const shared = {
    STORAGE_URL: await startStore(),
    SECRET_KEY: 'a key that both servers share, and no other',
    PUBLIC_URL: `http://127.0.0.1:${PORT}`,
  };
  const first = await installation(shared);
  undo.push(first.remove);
  const servers = [await start(first)];
  undo.push(servers[0].stop);
  // One data folder, so that the trial finds both servers' emails in one outbox.
  const { DATA_DIR } = first.env;
  servers.push(
    await start(await installation({ ...shared, DATA_DIR, DATABASE_URL: databaseUrlIn(DATA_DIR) })),
  );
  undo.push(servers[1].stop);
  await startBalancer(
    PORT,
    servers.map(({ origin }) => origin),
  );

  const product = attach({ ...first, env: { ...first.env, PORT } });
  await product.sql(`CREATE TABLE runs (job bigint);
    CREATE FUNCTION count_run() RETURNS trigger LANGUAGE plpgsql AS $$ BEGIN INSERT INTO runs VALUES (NEW.id); RETURN NULL; END $$;
    CREATE TRIGGER count_run AFTER UPDATE ON graphile_worker._private_jobs FOR EACH ROW
      WHEN (NEW.attempts > OLD.attempts) EXECUTE FUNCTION count_run()`);
  await wholeHire(await product.newCompany());
  const [{ runs, jobs }] = await product.sql(
    'SELECT count(*)::int AS runs, count(DISTINCT job)::int AS jobs FROM runs',
  );
  assert(jobs > 0 && runs === jobs, `${jobs} jobs ran ${runs} times`);
  assert(!fs.existsSync(path.join(DATA_DIR, 'files')), 'a file was stored on disk');
  console.log(
    `The hire alternated between two servers, with its files in S3. Each of ${jobs} jobs ran once.`,
  );
} finally {
  for (const step of undo.reverse()) await step();
}
