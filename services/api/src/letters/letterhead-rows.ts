import { found } from '@hiring/shared/api';
import type { Letterhead } from '@hiring/shared/letters';
import type { Db } from '../database/scope';

export async function readLetterhead(db: Db): Promise<Letterhead> {
  const [company, row] = await Promise.all([
    db.company.findFirstOrThrow({ select: { name: true } }),
    db.letterhead.findFirst({ omit: { companyId: true } }),
  ]);
  return { ...found(row, 'letterhead'), companyName: company.name };
}
