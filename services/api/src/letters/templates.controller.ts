import { templateApi as api } from '@hiring/shared/letters';
import { Controller } from '@nestjs/common';
import { Database } from '../database/database';
import { Route, type Call, type Reply } from '../http/route';
import { Press } from './press';
import { listTemplates, readTemplate } from './template-rows';
import { TemplatesService } from './templates.service';

@Controller()
export class TemplatesController {
  constructor(
    private readonly database: Database,
    private readonly press: Press,
    private readonly templates: TemplatesService,
  ) {}

  @Route(api.list)
  async list({ caller, query }: Call<typeof api.list>): Reply<typeof api.list> {
    // The offer form opens with this call.
    this.press.warm();
    return { items: await listTemplates(this.database.of(caller), query.archived), nextCursor: null };
  }

  @Route(api.create)
  create({ caller, body }: Call<typeof api.create>): Reply<typeof api.create> {
    return this.templates.create(caller, body);
  }

  @Route(api.preview)
  preview({ caller, body }: Call<typeof api.preview>): Reply<typeof api.preview> {
    return this.templates.preview(caller, body);
  }

  @Route(api.read)
  read({ caller, params, query }: Call<typeof api.read>): Reply<typeof api.read> {
    return readTemplate(this.database.of(caller), params.id, query.version);
  }

  @Route(api.save)
  save({ caller, params, body: { version, ...content } }: Call<typeof api.save>): Reply<typeof api.save> {
    return this.templates.save(caller, params.id, version, content);
  }

  @Route(api.versions)
  async versions({ caller, params }: Call<typeof api.versions>): Reply<typeof api.versions> {
    return { items: await this.templates.versions(caller, params.id), nextCursor: null };
  }

  @Route(api.duplicate)
  duplicate({ caller, params }: Call<typeof api.duplicate>): Reply<typeof api.duplicate> {
    return this.templates.duplicate(caller, params.id);
  }

  @Route(api.archive)
  archive({ caller, params }: Call<typeof api.archive>): Reply<typeof api.archive> {
    return this.templates.setArchived(caller, params.id, true);
  }

  @Route(api.restore)
  restore({ caller, params }: Call<typeof api.restore>): Reply<typeof api.restore> {
    return this.templates.setArchived(caller, params.id, false);
  }
}
