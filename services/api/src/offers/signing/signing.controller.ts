import { signingApi as api } from '@hiring/shared/offers';
import { Controller } from '@nestjs/common';
import type { Response } from 'express';
import { Route, type Call, type Reply } from '../../http/route';
import { Files } from '../../storage/files';
import { originOf } from '../offer-log';
import { SealService } from '../seal/seal.service';
import { CodesService } from './codes.service';
import { LinksService, pageOf, pdfOf, requireOpen, type Opened } from './links.service';
import { SigningService } from './signing.service';

@Controller()
export class SigningController {
  constructor(
    private readonly files: Files,
    private readonly links: LinksService,
    private readonly signing: SigningService,
    private readonly codes: CodesService,
    private readonly seal: SealService,
  ) {}

  @Route(api.read)
  async read({ params }: Call<typeof api.read>): Reply<typeof api.read> {
    return pageOf(await this.links.open(params.token));
  }

  @Route(api.pdf)
  async pdf({ params, response }: Call<typeof api.pdf>): Reply<typeof api.pdf> {
    await this.sendPdf(await this.links.open(params.token), response);
  }

  @Route(api.view)
  async view({ params, request }: Call<typeof api.view>): Reply<typeof api.view> {
    return pageOf(await this.signing.view(await this.answerable(params), originOf(request)));
  }

  @Route(api.sendCode)
  async sendCode({ params, request }: Call<typeof api.sendCode>): Reply<typeof api.sendCode> {
    await this.codes.send(await this.answerable(params), originOf(request));
  }

  @Route(api.sign)
  async sign({ params, body, request }: Call<typeof api.sign>): Reply<typeof api.sign> {
    return pageOf(await this.signing.sign(await this.answerable(params), body, originOf(request)));
  }

  @Route(api.decline)
  async decline({ params, body, request }: Call<typeof api.decline>): Reply<typeof api.decline> {
    return pageOf(await this.signing.decline(await this.answerable(params), body.reason, originOf(request)));
  }

  @Route(api.copy)
  async copy({ params }: Call<typeof api.copy>): Reply<typeof api.copy> {
    return pageOf(await this.links.openCopy(params.ticket));
  }

  @Route(api.copyPdf)
  async copyPdf({ params, response }: Call<typeof api.copyPdf>): Reply<typeof api.copyPdf> {
    await this.sendPdf(await this.links.openCopy(params.ticket), response);
  }

  @Route(api.certificate)
  async certificate({ response }: Call<typeof api.certificate>): Reply<typeof api.certificate> {
    const pem = await this.seal.certificate();
    response.attachment('seal.pem').type('application/x-pem-file').send(pem);
  }

  private async answerable({ token }: { token: string }): Promise<Opened> {
    return requireOpen(await this.links.open(token));
  }

  private async sendPdf(opened: Opened, response: Response): Promise<void> {
    const { key, name } = pdfOf(opened);
    const bytes = await this.files.read(key);
    response.attachment(name).send(bytes);
  }
}
