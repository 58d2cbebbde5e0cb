import { endpoint } from '@hiring/shared/api';
import { Controller } from '@nestjs/common';
import { Route, type Call, type Reply } from '../http/route';
import { Files } from './files';

const download = endpoint('GET', '/public/files/:ticket', {
  summary: 'Download a file from a short-lived link',
  public: true,
});

@Controller()
export class FilesController {
  constructor(private readonly files: Files) {}

  @Route(download)
  async download({ params, response }: Call<typeof download>): Reply<typeof download> {
    const { key, name, mime } = this.files.readTicket(params.ticket);
    const bytes = await this.files.read(key);
    response.attachment(name).type(mime).set('Cross-Origin-Resource-Policy', 'cross-origin').send(bytes);
  }
}
