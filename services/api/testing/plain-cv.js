import { Document, Packer, Paragraph } from 'docx';

/** A DOCX with one paragraph for each line. */
export function docxOf(lines) {
  return Packer.toBuffer(
    new Document({ sections: [{ children: lines.map((line) => new Paragraph(line)) }] }),
  );
}

/** A short CV with one job of so many years, and a bachelor's degree. */
export function plainCv({
  name = 'Mei Tan',
  contact = '',
  skills = 'SQL',
  years = 2,
  duties = 'Built reports.',
} = {}) {
  return docxOf([
    name,
    contact,
    'Experience',
    `Analyst, Northwind, January 2015 - December ${2014 + years}`,
    duties,
    'Education',
    'Bachelor of Science in Economics, University of Leeds, 2014',
    'Skills',
    skills,
  ]);
}
