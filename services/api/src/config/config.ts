import type { Settings } from './settings';

/** The settings of this process, as services ask for them. */
export class Config {
  constructor(readonly settings: Settings & { DATABASE_URL: string }) {}

  /** An address on the applicants' pages or the API. */
  publicLink(path: string): string {
    return this.settings.PUBLIC_URL + path;
  }

  /** The address of a screen of the staff app. */
  appLink(path: string): string {
    return this.publicLink(`/app${path}`);
  }
}
