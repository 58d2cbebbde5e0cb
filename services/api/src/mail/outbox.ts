import fs from 'node:fs/promises';
import path from 'node:path';

export interface KeptEmail {
  id: string;
  to: string;
  subject: string;
  at: Date;
  text: string;
  links: string[];
}

/** The folder where emails are kept while no mail server is set. */
export class Outbox {
  private readonly folder: string;

  constructor(dataDir: string) {
    this.folder = path.join(dataDir, 'outbox');
  }

  async keep(id: string, source: Buffer): Promise<void> {
    const draft = path.join(this.folder, `${id}.part`);
    await fs.mkdir(this.folder, { recursive: true, mode: 0o700 });
    await fs.writeFile(draft, source, { mode: 0o600, flush: true });
    await fs.rename(draft, this.file(id));
  }

  async remove(id: string): Promise<void> {
    await fs.rm(this.file(id), { force: true });
  }

  /** The newest emails, oldest first. */
  async list(most = Infinity): Promise<KeptEmail[]> {
    const { simpleParser } = await import('mailparser');
    const names = await fs.readdir(this.folder).catch(() => []);
    const emails: KeptEmail[] = [];
    for (const name of names
      .filter((each) => each.endsWith('.eml'))
      .sort()
      .slice(-most)) {
      const email = await simpleParser(await fs.readFile(path.join(this.folder, name)));
      emails.push({
        id: path.parse(name).name,
        to: [email.to].flat()[0]?.value[0]?.address ?? '',
        subject: email.subject ?? '',
        at: email.date ?? new Date(),
        text: email.text?.trim() ?? '',
        links: email.text?.match(/^https?:\/\/\S+$/gm) ?? [],
      });
    }
    return emails;
  }

  private file(id: string): string {
    return path.join(this.folder, `${id}.eml`);
  }
}
