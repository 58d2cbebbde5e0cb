import type { Command } from 'commander';
import { readSettings } from '../config/settings';
import { Outbox } from '../mail/outbox';

export function addOutboxCommand(program: Command): void {
  program
    .command('outbox')
    .description('list the emails that were not delivered because no mail server is set, with their links')
    .option('--demo', "list the demo's emails")
    .action(async ({ demo }: { demo?: boolean }) => {
      const emails = await new Outbox(readSettings(process.env, { demo }).DATA_DIR).list();
      if (emails.length === 0) console.log('The outbox is empty.');
      for (const { at, to, subject, links } of emails) {
        // A subject can hold users' text, which must not steer the terminal.
        const lines = [`${at.toISOString()}  ${to}  ${subject}`, ...links.map((link) => `  ${link}`)];
        for (const line of lines) console.log(line.replace(/\p{Cc}/gu, ' '));
      }
    });
}
