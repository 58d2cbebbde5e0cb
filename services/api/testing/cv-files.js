// CV files made from lines. The first line is the name, and a line that starts with "# " is a heading.
export { pdfOfLines as pdfCv } from '../src/cv/plain-pdf.ts';
export { docxCv, paragraphsOf } from './cv-docx.js';

/** The lines of a short CV, with one job that ended in January 2024. */
export function cvLines({
  name = 'Mei Tan',
  email = 'mei.tan@example.com',
  skills = ['SQL'],
  years = 2,
  degree = 'BSc in Economics',
} = {}) {
  return [
    name,
    `${email} | +44 20 7946 0958`,
    '# Experience',
    `Analyst, Northwind Traders, January ${2024 - years} – January 2024`,
    '# Education',
    `${degree}, University of Leeds, ${2023 - years}`,
    '# Skills',
    skills.join(', '),
  ];
}
