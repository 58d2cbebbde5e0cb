import { createRequire } from 'node:module';
import path from 'node:path';

/** Where pdf.js keeps its scripts, fonts and character maps. */
export const PDFJS_DIR = path.dirname(createRequire(import.meta.url).resolve('pdfjs-dist/package.json'));
