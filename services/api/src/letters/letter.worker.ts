export { unprintable } from './pdf/fonts';
export { printLetter } from './pdf/letter-pdf';
export { logoSize } from './pdf/logo';
