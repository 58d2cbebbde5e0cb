import { draftingApi, gigabytes, type ModelStatus } from '@hiring/shared/drafting';
import { useState, type ReactElement } from 'react';
import { Badge, Button, Card, Column, Loaded, Meter, Notice, Txt } from '@/components/ui';
import { useAction, useRead } from '@/lib/queries';
import type { Tone } from '@/lib/theme';

const POLL_MS = 1500;
const STATES: Record<ModelStatus['state'], { label: string; tone: Tone }> = {
  not_set_up: { label: 'Not set up', tone: 'quiet' },
  downloading: { label: 'Downloading', tone: 'action' },
  ready: { label: 'Ready', tone: 'good' },
  failing: { label: 'Not working', tone: 'bad' },
};
const PAUSED = { label: 'Paused', tone: 'waiting' } as const;

function Download({
  download,
  isRunning,
}: {
  download: NonNullable<ModelStatus['download']>;
  isRunning: boolean;
}): ReactElement {
  const { receivedBytes, totalBytes } = download;
  const progress =
    receivedBytes < totalBytes
      ? `${gigabytes(receivedBytes)} of ${gigabytes(totalBytes)}`
      : 'Checking the file';
  return (
    <>
      <Meter parts={[{ value: receivedBytes / totalBytes, color: 'accent' }]} total={1} label={progress} />
      <Txt kind="quiet">
        {progress}.{' '}
        {isRunning
          ? 'The download runs on the server, so you can leave this screen.'
          : 'It resumes from here.'}
      </Txt>
    </>
  );
}

function Model({ status }: { status: ModelStatus }): ReactElement {
  const { backend, model, state, problem, download, actions } = status;
  const [setUp, pause, test] = [
    useAction(draftingApi.setUp),
    useAction(draftingApi.pause),
    useAction(draftingApi.test),
  ];
  const [tested, setTested] = useState<{ problem: string | null; seconds: number }>();
  const fault = tested?.problem ?? problem;
  const hasBegun = state === 'downloading' || Boolean(download?.receivedBytes);
  const isPaused = hasBegun && state === 'not_set_up' && !problem;
  const badge = isPaused ? PAUSED : STATES[tested?.problem ? 'failing' : state];
  return (
    <Card title="Model" aside={<Badge {...badge} />}>
      <Column gap={0}>
        <Txt kind="strong" selectable>
          {model}
        </Txt>
        <Txt kind="quiet">{backend === 'embedded' ? 'Runs on this server' : 'Runs on your model server'}</Txt>
      </Column>
      {download && !hasBegun && (
        <Txt>
          The server downloads this model once ({gigabytes(download.totalBytes)}, from Hugging Face) and needs
          about 4 GB of free memory to run it. No company data leaves the server. Outlines work without it.
        </Txt>
      )}
      {download && hasBegun && <Download download={download} isRunning={state === 'downloading'} />}
      {fault ? (
        <Notice tone="bad" message={fault} />
      ) : (
        tested && <Notice tone="good" message={`It works, and answered in ${tested.seconds} s.`} />
      )}
      {actions.includes('set_up') && (
        <Button
          label={hasBegun ? 'Resume the download' : 'Set up AI drafting'}
          icon="cloud-download-outline"
          writes
          busy={setUp.busy}
          onPress={() => setUp.press({})}
        />
      )}
      {actions.includes('pause') && (
        <Button label="Pause" look="plain" small writes busy={pause.busy} onPress={() => pause.press({})} />
      )}
      {actions.includes('test') && (
        <Button
          label="Test the model"
          look="plain"
          small
          writes
          busy={test.busy}
          onPress={async () => setTested(await test.press({}))}
        />
      )}
    </Card>
  );
}

export function ModelCard(): ReactElement {
  const status = useRead(
    draftingApi.model,
    {},
    { fresh: true, poll: (data) => data?.state === 'downloading' && POLL_MS },
  );
  return <Loaded query={status}>{(data) => <Model status={data} />}</Loaded>;
}
