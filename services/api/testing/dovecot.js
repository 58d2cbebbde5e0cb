import { spawn } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { ImapFlow } from 'imapflow';
import which from 'which';
import { until } from './product.js';
import { unusedPort } from './installed.js';

export const DOVECOT = which.sync('dovecot', { nothrow: true, path: `${process.env.PATH}:/usr/sbin` });

/** A real IMAP server (Dovecot 2.3) on loopback, with one empty mailbox. It offers TLS if given a certificate. */
export async function startDovecot(certificate) {
  const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'dovecot-'));
  fs.chmodSync(folder, 0o777);
  const { uid, gid, username } = os.userInfo();
  const port = await unusedPort();
  const securePort = certificate ? await unusedPort() : 0;
  const ssl = certificate
    ? `yes\nssl_cert = <${certificate.certFile}\nssl_key = <${certificate.keyFile}`
    : 'no';
  const accounts = uid
    ? `default_login_user = ${username}\ndefault_internal_user = ${username}\ndefault_internal_group = ${gid}`
    : '';
  const config = path.join(folder, 'dovecot.conf');
  fs.writeFileSync(
    config,
    `${accounts}
base_dir = ${folder}/run
state_dir = ${folder}/state
log_path = ${folder}/log
protocols = imap
listen = 127.0.0.1
ssl = ${ssl}
first_valid_uid = 1
mail_location = maildir:${folder}/mail
passdb {\n driver = static\n args = password=p@ssword\n}
userdb {\n driver = static\n args = uid=${uid || 65534} gid=${gid || 65534} home=${folder}/home\n}
service anvil {\n chroot =\n}
service imap-login {\n chroot =\n inet_listener imap {\n port = ${port}\n }\n inet_listener imaps {\n port = ${securePort}\n }\n}
`,
  );
  const child = spawn(DOVECOT, ['-F', '-c', config], { stdio: 'inherit' });
  const connect = async () => {
    const auth = { user: 'jobs', pass: 'p@ssword' };
    const client = new ImapFlow({
      host: '127.0.0.1',
      port,
      secure: false,
      doSTARTTLS: false,
      auth,
      logger: false,
    });
    await client.on('error', () => undefined).connect();
    return client;
  };
  const client = await until('Dovecot to start', () => connect().catch(() => undefined));
  return {
    url: `imap://jobs:p%40ssword@127.0.0.1:${port}/INBOX`,
    secureUrl: `imaps://jobs:p%40ssword@127.0.0.1:${securePort}/INBOX`,
    port,
    deliver: (source) => client.append('INBOX', source),
    async stop() {
      await client.logout();
      child.kill();
      await once(child, 'exit');
      fs.rmSync(folder, { recursive: true, force: true });
    },
  };
}
