import { readFile } from 'node:fs/promises';
import { field, validated } from '@hiring/shared/api';
import { instantAt } from '@hiring/shared/format';
import type { Command } from 'commander';
import { z } from 'zod';
import { FeedProblem } from '../calendar/ics/feed-problem';
import { IcsReader } from '../calendar/ics/ics-reader';
import { mergeSpans } from '../calendar/ics/merge-spans';
import { OperatorError } from '../config/operator-error';

const bound = z.union([field.instant, field.day], 'Give a date, or a time such as 2027-03-01T09:00:00Z.');
const optionsSchema = z.object({ from: bound, to: bound, zone: field.timeZone });

async function printBusyTimes(file: string, options: object): Promise<void> {
  const { from, to, zone } = validated(optionsSchema, options);
  const instant = (value: string): number =>
    value.includes('T') ? Date.parse(value) : instantAt(value, '00:00', zone).getTime();
  if (instant(to) <= instant(from)) throw new OperatorError('--to must be after --from.');
  const bytes = await readFile(file).catch((error: Error) => {
    throw new OperatorError(`${file} cannot be read: ${error.message}`);
  });
  const reader = new IcsReader();
  try {
    const times = await reader.read(bytes, { window: [instant(from), instant(to)], zone });
    const written = (ms: number): string => new Date(ms).toISOString().replace('.000Z', 'Z');
    console.log(JSON.stringify(mergeSpans(times.map(({ span }) => span)).map((span) => span.map(written))));
  } catch (error) {
    throw error instanceof FeedProblem ? new OperatorError(`${file}: ${error.message}`) : error;
  } finally {
    reader.onApplicationShutdown();
  }
}

export function addCalendarCommands(program: Command): void {
  program
    .command('calendar')
    .description('check how calendars are read')
    .command('read <file>')
    .description("print a calendar file's busy times as JSON, in UTC")
    .requiredOption('--from <time>')
    .requiredOption('--to <time>')
    .option('--zone <zone>', 'the zone of floating and all-day times', 'UTC')
    .action(printBusyTimes);
}
