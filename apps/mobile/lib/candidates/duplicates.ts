import { isRefusal } from '@hiring/shared/api';
import { confirm } from '../confirm';

/** Offers a merge for a refused email, and gives the other record's id. Any other outcome rethrows the refusal. */
export async function agreeToMerge(error: unknown): Promise<string> {
  if (!isRefusal(error, 'duplicate_email')) throw error;
  const agreed = await confirm({
    title: 'Merge the records?',
    message: `${error.message} A merge keeps everything from both, and cannot be undone.`,
    yes: 'Merge',
    no: 'Keep editing',
  });
  if (!agreed) throw error;
  return String(error.details.candidateId);
}
