import path from 'node:path';
import { found, notFound } from '@hiring/shared/api';
import { documentApi as api } from '@hiring/shared/documents';
import { Controller } from '@nestjs/common';
import { PDFJS_DIR } from '../cv/pdfjs-dir';
import { Route, type Call, type Reply } from '../http/route';

const FOLDERS = new Map([
  ['scripts', 'legacy/build'],
  ['cmaps', 'cmaps'],
  ['fonts', 'standard_fonts'],
  ['wasm', 'wasm'],
]);

/** The staff app's web build loads pdf.js from here, so that its worker and fonts stay out of the bundle. */
@Controller()
export class PdfViewerController {
  @Route(api.viewerFile)
  viewerFile({ params, response }: Call<typeof api.viewerFile>): Reply<typeof api.viewerFile> {
    const root = path.join(PDFJS_DIR, found(FOLDERS.get(params.folder), 'file'));
    return new Promise((resolve, reject) => {
      const options = { root, etag: true, headers: { 'Cache-Control': 'no-cache' } };
      response.sendFile(params.file, options, (error) =>
        error && !response.headersSent ? reject(notFound('file')) : resolve(),
      );
    });
  }
}
