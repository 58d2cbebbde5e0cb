import { conflict } from '@hiring/shared/api';
import { documentActions, documentApi as api, DOCX, type CvFacts } from '@hiring/shared/documents';
import { Controller } from '@nestjs/common';
import { ReaderPool } from '../cv/reader-pool';
import type { Caller } from '../http/caller';
import { Route, type Call, type Reply } from '../http/route';
import { Files } from '../storage/files';
import { CvReadingService, refuseUnreadable } from './cv-reading.service';
import { RecordFilesService, type DocumentRow } from './record-files.service';

function view(caller: Caller, row: DocumentRow): Awaited<Reply<typeof api.read>> {
  return { ...row, parsed: row.parsed as CvFacts | null, actions: documentActions(caller, row) };
}

@Controller()
export class DocumentsController {
  constructor(
    private readonly record: RecordFilesService,
    private readonly reading: CvReadingService,
    private readonly files: Files,
    private readonly pool: ReaderPool,
  ) {}

  @Route(api.upload)
  async upload({ caller, params, body, file }: Call<typeof api.upload>): Reply<typeof api.upload> {
    return view(caller, await this.record.add(caller, params.id, body, file));
  }

  @Route(api.list)
  async list({ caller, params, query }: Call<typeof api.list>): Reply<typeof api.list> {
    const page = await this.record.list(caller, params.id, query);
    return { ...page, items: page.items.map((row) => view(caller, row)) };
  }

  @Route(api.read)
  async read({ caller, params }: Call<typeof api.read>): Reply<typeof api.read> {
    return view(caller, await this.record.find(caller, params.id));
  }

  @Route(api.url)
  async url({ caller, params }: Call<typeof api.url>): Reply<typeof api.url> {
    const { fileKey, fileName, mime } = await this.record.find(caller, params.id);
    return this.files.link({ key: fileKey, name: fileName, mime });
  }

  @Route(api.html)
  async html({ caller, params }: Call<typeof api.html>): Reply<typeof api.html> {
    const { fileKey, mime } = await this.record.find(caller, params.id);
    if (mime !== DOCX)
      throw conflict('not_docx', 'Only a Word file can be shown as text. Download this one.');
    return { html: await this.pool.html(await this.files.read(fileKey)).catch(refuseUnreadable) };
  }

  @Route(api.retry)
  async retry({ caller, params }: Call<typeof api.retry>): Reply<typeof api.retry> {
    const { id } = await this.record.find(caller, params.id);
    return view(caller, await this.reading.retry(caller, id));
  }

  @Route(api.remove)
  remove({ caller, params }: Call<typeof api.remove>): Reply<typeof api.remove> {
    return this.record.remove(caller, params.id);
  }

  @Route(api.readCv)
  readCv({ file }: Call<typeof api.readCv>): Reply<typeof api.readCv> {
    return this.reading.preview(file);
  }
}
