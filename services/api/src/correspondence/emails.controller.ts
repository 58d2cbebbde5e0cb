import { emailApi as api } from '@hiring/shared/correspondence';
import { Controller } from '@nestjs/common';
import { Route, type Call, type Reply } from '../http/route';
import { EmailsService } from './emails.service';

@Controller()
export class EmailsController {
  constructor(private readonly emails: EmailsService) {}

  @Route(api.send)
  send({ caller, params, body }: Call<typeof api.send>): Reply<typeof api.send> {
    return this.emails.send(caller, params.id, body);
  }
}
