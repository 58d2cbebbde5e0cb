import { letterheadApi as api } from '@hiring/shared/letters';
import { Controller } from '@nestjs/common';
import { Database } from '../database/database';
import { Route, type Call, type Reply } from '../http/route';
import { readLetterhead } from './letterhead-rows';
import { LetterheadService } from './letterhead.service';

@Controller()
export class LetterheadController {
  constructor(
    private readonly database: Database,
    private readonly letterhead: LetterheadService,
  ) {}

  @Route(api.read)
  read({ caller }: Call<typeof api.read>): Reply<typeof api.read> {
    return readLetterhead(this.database.of(caller));
  }

  @Route(api.update)
  update({ caller, body }: Call<typeof api.update>): Reply<typeof api.update> {
    return this.letterhead.update(caller, body);
  }

  @Route(api.setLogo)
  setLogo({ caller, file }: Call<typeof api.setLogo>): Reply<typeof api.setLogo> {
    return this.letterhead.setLogo(caller, file.bytes);
  }

  @Route(api.removeLogo)
  removeLogo({ caller }: Call<typeof api.removeLogo>): Reply<typeof api.removeLogo> {
    return this.letterhead.removeLogo(caller);
  }
}
