import { randomBytes } from 'node:crypto';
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
        // pdf.js decodes images in WebAssembly.
        scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
        // React Native for Web and the editor write their styles at run time.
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

const POLICY = 'content-security-policy';

/** Next.js starts a page with inline scripts, and marks them with the nonce that it finds in the request's policy. */
export const allowOwnInlineScripts: RequestHandler = (request, response, next) => {
  const nonce = randomBytes(16).toString('base64');
  const policy = response.get(POLICY)?.replace('script-src ', `$&'nonce-${nonce}' `);
  if (policy) response.set(POLICY, (request.headers[POLICY] = policy));
  next();
};
