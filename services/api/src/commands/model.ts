import { gigabytes } from '@hiring/shared/drafting';
import type { Command } from 'commander';
import { OperatorError } from '../config/operator-error';
import { readSettings } from '../config/settings';
import { ModelDownload } from '../drafting/models/model-download';

const REPORT_MS = 3000;

export async function pullModel(download: ModelDownload): Promise<string> {
  const { name, bytes, url } = download.source;
  if ((await download.state()).isComplete) return download.file;
  const started = await download.start();
  if (!started)
    throw new OperatorError('The model is already being downloaded. Settings shows its progress.');
  console.error(
    `Downloading ${name} (${gigabytes(bytes)}) from ${new URL(url).host}. If you stop, it resumes next time.`,
  );
  const report = setInterval(() => {
    void download.state().then(({ receivedBytes }) => {
      console.error(
        receivedBytes < bytes ? `${Math.floor((100 * receivedBytes) / bytes)}%` : 'Checking the file',
      );
    });
  }, REPORT_MS);
  await started.done.finally(() => clearInterval(report));
  if (!(await download.state()).isComplete) throw new OperatorError('The download was paused from Settings.');
  return download.file;
}

export function addModelCommands(program: Command): void {
  program
    .command('model')
    .description('look after the language model that drafts job descriptions')
    .command('pull')
    .description('download the default model, or resume its download, and print its path')
    .option('--demo', 'download it for the demo')
    .action(async ({ demo }: { demo?: boolean }) => {
      const { DATA_DIR, AI_BASE_URL, AI_MODEL } = readSettings(process.env, { demo });
      if (AI_BASE_URL || AI_MODEL)
        throw new OperatorError(
          `${AI_BASE_URL ? 'AI_BASE_URL' : 'AI_MODEL'} is set, so the default model would not be used. Unset it first.`,
        );
      console.log(await pullModel(new ModelDownload(DATA_DIR)));
    });
}
