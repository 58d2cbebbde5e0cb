import type { Command } from 'commander';
import { readSettings } from '../config/settings';

export function addStartCommand(program: Command): void {
  program
    .command('start')
    .description('start the database, migrate it and serve')
    .option('--demo', 'serve a sample company, from a data folder of its own')
    .action(async ({ demo }: { demo?: boolean }) => {
      const settings = readSettings(process.env, { demo });
      const { serve } = await import('../server/serve');
      await serve(settings);
    });
}
