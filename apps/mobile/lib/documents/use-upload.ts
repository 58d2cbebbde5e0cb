import { documentApi } from '@hiring/shared/documents';
import { useState } from 'react';
import { useAction } from '../queries';
import { messageOf } from '../toast';
import { pickDocument } from './pick-document';

type Kind = 'cv' | 'other';

interface Upload {
  upload: (kind: Kind) => Promise<void>;
  sending?: Kind;
  /** Why the last file was refused. */
  problem?: string;
}

export function useUpload(candidateId: string, applicationId?: string): Upload {
  const { run } = useAction(documentApi.upload, { done: 'File added' });
  const [state, setState] = useState<Omit<Upload, 'upload'>>({});

  async function upload(kind: Kind): Promise<void> {
    try {
      const picked = await pickDocument();
      if (!picked) return;
      setState({ sending: kind });
      await run({ params: { id: candidateId }, body: { kind, applicationId }, file: picked.file });
      setState({});
    } catch (error) {
      setState({ problem: messageOf(error) });
    }
  }
  return { upload, ...state };
}
