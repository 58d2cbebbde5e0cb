import { ExpressAdapter } from '@nestjs/platform-express';
import type { Response } from 'express';

/** Leaves alone a reply that its handler has already streamed. */
export class StreamAwareAdapter extends ExpressAdapter {
  override reply(response: Response, body: unknown, statusCode?: number): unknown {
    return response.headersSent ? undefined : super.reply(response, body, statusCode);
  }
}
