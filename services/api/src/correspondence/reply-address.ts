import type { Config } from '../config/config';

/** Where no mailbox is read, a candidate's reply goes to the member who wrote, so that it is not lost. */
export function replyAddress(config: Config, writer: { email: string }): string | undefined {
  return config.settings.IMAP_URL ? undefined : writer.email;
}
