import type { RequestHandler } from 'express';
import helmet from 'helmet';
import type { Config } from '../config/config';

export function securityHeaders({ settings }: Config): RequestHandler {
  const https = settings.PUBLIC_URL.startsWith('https:');
  const development = process.env.NODE_ENV === 'development';
  return helmet({
    strictTransportSecurity: https && { includeSubDomains: false },
    contentSecurityPolicy: !development && {
      directives: {
        // Next.js starts its pages with inline scripts; pdf.js decodes images in WebAssembly.
        scriptSrc: ["'self'", "'unsafe-inline'", "'wasm-unsafe-eval'"],
        styleSrc: ["'self'", "'unsafe-inline'"],
        fontSrc: ["'self'", 'data:'],
        imgSrc: ["'self'", 'data:', 'blob:'],
        connectSrc: ["'self'", 'data:', 'blob:'],
        workerSrc: ["'self'", 'blob:'],
        upgradeInsecureRequests: https ? [] : null,
      },
    },
  });
}
