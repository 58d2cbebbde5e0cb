import { upload } from '../../services/api/testing/hiring-steps.js';
import { jpegStart, MB, png } from '../../services/api/testing/packed-files.js';
import { accepted, cutShort, refused } from './answers.js';

export function pictureChecks({ server, company, requisition, savesNothing }) {
  const setLogo = (bytes) => company.admin.try('POST', '/letterhead/logo', upload(bytes, 'logo.png'));
  const refuses = async (bytes, status, words) =>
    refused(await savesNothing(() => setLogo(bytes)), status, words);

  return {
    async 'a logo of 500 KB and 2,000 pixels, and one more'() {
      accepted(await setLogo(png(2000, 2000, { bytes: 500 * 1024 })));
      await refuses(png(10, 10, { bytes: 500 * 1024 + 1 }), 413, /500 KB/);
      await refuses(png(2001, 10), 413, /2,000 pixels/);
      await refuses(png(60_000, 60_000, { pixels: Buffer.alloc(MB) }), 413, /2,000 pixels/);
      await refuses(jpegStart(60_000), 413, /2,000 pixels/);
    },
    'a logo that is cut short': () => refuses(cutShort(png(300, 300)), 415, /could not be read/),
    'a JPEG logo that is cut short': () => refuses(jpegStart(100), 415, /could not be read/),
    'a logo of no size': () => refuses(png(0, 0), 415, /could not be read/),
    'a logo with damaged rows': () =>
      refuses(png(9, 9, { pixels: Buffer.alloc(333, 9) }), 415, /could not be read/),
    'a small logo that unpacks to 480 MB': () =>
      refuses(png(9, 9, { pixels: Buffer.alloc(480 * MB) }), 415, /could not be read/),
    async 'a drawn signature of 5,000 points, and one more'() {
      const { token } = await company.sentOffer(await company.applicant(requisition));
      const sign = (points) =>
        server.anyone.try('POST', `/public/offers/${token}/sign`, {
          signerName: 'Mei Tan',
          consent: true,
          drawing: Array.from({ length: points }, (_, at) => [[at % 600, 1e-7 * at]]),
        });
      refused(await savesNothing(() => sign(5001)), 400, /5,?000 points/);
      accepted(await sign(5000));
    },
  };
}
