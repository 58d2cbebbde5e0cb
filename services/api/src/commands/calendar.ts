import type { Command } from 'commander';

export function addCalendarCommands(program: Command): void {
  program.command('calendar');
}
