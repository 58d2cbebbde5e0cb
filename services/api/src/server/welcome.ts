import { CompaniesService } from '../companies/companies.service';
import type { Settings } from '../config/settings';
import type { RunningApp } from './start-app';

async function fillDemo({ app, innerOrigin }: RunningApp): Promise<void> {
  console.error('Making the sample company…');
  const { createSampleCompany } = await import('../demo/sample-company');
  await createSampleCompany(app, innerOrigin);
}

/** Prepares an empty server for its first visit, and says where to go. */
export async function welcome(
  running: RunningApp,
  { demo, PUBLIC_URL, DATA_DIR, SMTP_URL }: Settings,
): Promise<string> {
  const companies = running.app.get(CompaniesService);
  if (demo && (await companies.needsSetup())) await fillDemo(running);
  const lines = [
    `Data:  ${DATA_DIR}`,
    `API:   ${PUBLIC_URL}/api/docs`,
    demo && `Mail:  ${PUBLIC_URL}/app/demo-mail`,
    !demo && !SMTP_URL && 'Mail:  not set up; "hiring outbox" lists each email and its link',
    '',
    (await companies.needsSetup())
      ? `Hiring is ready. Set up your company with this one-time link:\n  ${companies.setupLink}`
      : `${demo ? 'The Hiring demo' : 'Hiring'} is ready:\n  ${PUBLIC_URL}/app/`,
  ];
  return `\n${lines.filter((line) => line !== false).join('\n')}\n`;
}
