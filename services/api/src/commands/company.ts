import { text } from 'node:stream/consumers';
import { newCompanySchema } from '@hiring/shared/accounts';
import { validated } from '@hiring/shared/api';
import type { Command } from 'commander';
import { OperatorError } from '../config/operator-error';

const actions = (): Promise<typeof import('./company-actions')> => import('./company-actions');

async function pipedPassword(): Promise<string> {
  if (process.stdin.isTTY) throw new OperatorError("Pipe the admin's password in on standard input.");
  return (await text(process.stdin)).replace(/\r?\n$/, '');
}

export function addCompanyCommands(program: Command): void {
  const company = program.command('company').description('manage the companies on this server');
  company
    .command('create')
    .description("create a company; reads its admin's password from standard input")
    .requiredOption('--name <name>')
    .requiredOption('--admin-name <name>')
    .requiredOption('--admin-email <email>')
    .option('--time-zone <zone>', 'such as Europe/Berlin (default: UTC)')
    .option('--currency <code>', 'such as EUR (default: USD)')
    .option('--locale <tag>', 'how numbers are written (default: en-GB)')
    .action(async (options: object) => {
      const details = validated(newCompanySchema, { ...options, password: await pipedPassword() });
      await (await actions()).create(details);
    });
  company
    .command('list')
    .description('list the companies, with their ids')
    .action(async () => (await actions()).list());
  company
    .command('suspend <id>')
    .description("sign a company's members out, and keep them out")
    .action(async (id: string) => (await actions()).setStatus(id, 'suspended'));
  company
    .command('activate <id>')
    .description('lift a suspension')
    .action(async (id: string) => (await actions()).setStatus(id, 'active'));
}
