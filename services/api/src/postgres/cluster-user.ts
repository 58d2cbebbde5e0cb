import { spawnSync } from 'node:child_process';
import { statSync } from 'node:fs';
import { OperatorError } from '../config/operator-error';

export interface ClusterUser {
  uid: number;
  gid: number;
}

/** PostgreSQL refuses to run as root, so root hands it to an unprivileged user. Others run it themselves. */
export function clusterUser(folder: string): ClusterUser | undefined {
  if (process.getuid?.() !== 0) return undefined;
  const owner = statSync(folder);
  if (owner.uid !== 0) return { uid: owner.uid, gid: owner.gid };

  for (const name of ['postgres', 'nobody']) {
    const id = (flag: string): number => Number(spawnSync('id', [flag, name], { encoding: 'utf8' }).stdout);
    const uid = id('-u');
    if (uid) return { uid, gid: id('-g') };
  }
  throw new OperatorError(
    'The database needs a user named postgres or nobody. Add one, or set DATABASE_URL.',
  );
}
