#!/usr/bin/env node
import { isRefusal } from '@hiring/shared/api';
import { Command } from 'commander';
import { addBackupCommands } from './commands/backup';
import { addCalendarCommands } from './commands/calendar';
import { addCompanyCommands } from './commands/company';
import { addModelCommands } from './commands/model';
import { addOutboxCommand } from './commands/outbox';
import { addStartCommand } from './commands/start';
import { OperatorError } from './config/operator-error';

// Libraries read this as they load, and are slow and talkative without it.
Object.assign(process.env, { NODE_ENV: process.env.NODE_ENV ?? 'production', NEXT_TELEMETRY_DISABLED: '1' });

const program = new Command('hiring').description('Runs and looks after a Hiring server.');
for (const add of [
  addStartCommand,
  addCompanyCommands,
  addOutboxCommand,
  addBackupCommands,
  addModelCommands,
  addCalendarCommands,
]) {
  add(program);
}

try {
  await program.parseAsync();
} catch (error) {
  console.error(error instanceof OperatorError || isRefusal(error) ? error.message : error);
  process.exit(1);
}
