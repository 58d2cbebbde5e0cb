import { requisitionApi, type Requisition } from '@hiring/shared/requisitions';
import { confirm } from '../confirm';
import { useAction } from '../queries';

/** Takes back whatever waits for approval, the request or a change to it, after a question. */
export function useWithdraw({ id, status }: Requisition): { busy: boolean; onPress: () => Promise<void> } {
  const isRequest = status === 'pending_approval';
  const { busy, press } = useAction(requisitionApi.withdraw, {
    done: isRequest ? 'It is a draft again' : 'Change withdrawn',
  });
  const question = isRequest
    ? {
        title: 'Withdraw this request?',
        message: 'It becomes a draft that you can edit. Approval starts over when you submit it again.',
      }
    : { title: 'Withdraw this change?', message: 'The job goes on under its approved terms.' };
  async function onPress(): Promise<void> {
    if (await confirm({ ...question, yes: 'Withdraw', no: 'Keep it' })) await press({ params: { id } });
  }
  return { busy, onPress };
}
