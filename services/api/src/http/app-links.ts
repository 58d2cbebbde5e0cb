import express, { type Router } from 'express';
import type { Settings } from '../config/settings';

/** The files by which iOS and Android learn that this server's /app links may open the phone app. */
export function appLinks({ IOS_APP_ID, ANDROID_APP_ID, ANDROID_FINGERPRINTS }: Settings): Router {
  const router = express.Router();
  if (IOS_APP_ID) {
    const details = [{ appIDs: [IOS_APP_ID], components: [{ '/': '/app/*' }] }];
    router.get('/apple-app-site-association', (_, response) => response.json({ applinks: { details } }));
  }
  if (ANDROID_APP_ID) {
    const statement = {
      relation: ['delegate_permission/common.handle_all_urls'],
      target: {
        namespace: 'android_app',
        package_name: ANDROID_APP_ID,
        sha256_cert_fingerprints: ANDROID_FINGERPRINTS,
      },
    };
    router.get('/assetlinks.json', (_, response) => response.json([statement]));
  }
  return router.use((_, response) => response.sendStatus(404));
}
