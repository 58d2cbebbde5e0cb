// Sets one of the invented people in the layouts that CVs come in.
import { Document, Header, Packer, Paragraph, Table, TableCell, TableRow, Textbox, TextRun } from 'docx';
import { plainPdf } from '../src/cv/plain-pdf.ts';
import { docxCv, paragraphsOf, pdfCv } from './cv-files.js';
import { typesetCv } from './cv-typeset.js';

const nameOf = (person) => person.shown ?? person.name;
const contactOf = ({ role, phone, email }) => [role, phone, email];
const datesBelow = (entries) =>
  entries.flatMap(([dates, what, where, duty]) => [what, where, dates, ...(duty ? [`• ${duty}`] : [])]);
const inline = (entries) =>
  entries.flatMap(([dates, what, where, duty]) => [`${what}, ${where} (${dates})`, ...(duty ? [duty] : [])]);

function sectionsOf({ headings, jobs, schools, skills }, setEntries) {
  return [setEntries(jobs), setEntries(schools), [skills.join(', ')]].map((lines, at) => [
    `# ${headings[at]}`,
    ...lines,
  ]);
}

const column = (lines, x, top) =>
  lines.map((line, row) => ({
    text: line.replace(/^# /, ''),
    x,
    y: top + row * 18,
    size: line.startsWith('# ') ? 13 : 9,
  }));
const titleOf = (person, x) => ({ text: nameOf(person), x, y: 60, size: 22 });
/** Drawn row by row, so that the file's own order is no help. */
const pageOf = (...texts) => plainPdf([texts.flat().sort((one, other) => one.y - other.y)]);

const large = (text) => new Paragraph({ children: [new TextRun({ text, size: 44 })] });
const tableOf = (rows) =>
  new Table({
    rows: rows.map(
      (cells) =>
        new TableRow({ children: cells.map((lines) => new TableCell({ children: paragraphsOf(lines) })) }),
    ),
  });
const packed = (section) => Packer.toBuffer(new Document({ sections: [section] }));

export const LAYOUTS = {
  'PDF, one column': (person) =>
    pdfCv([nameOf(person), contactOf(person).join(' | '), ...sectionsOf(person, inline).flat()]),

  'PDF, sidebar on the left': (person) => {
    const [jobs, schools] = sectionsOf(person, datesBelow);
    const sidebar = ['# Contact', ...contactOf(person).slice(1), `# ${person.headings[2]}`, ...person.skills];
    return pageOf(
      titleOf(person, 220),
      column(sidebar, 30, 60),
      column([person.role, ...jobs, ...schools], 220, 84),
    );
  },

  'PDF, two columns under the name': (person) => {
    const [jobs, schools, skills] = sectionsOf(person, datesBelow);
    return pageOf(
      titleOf(person, 40),
      column([contactOf(person).join(' • ')], 40, 84),
      column(jobs, 40, 120),
      column([...schools, ...skills], 320, 120),
    );
  },

  'PDF, dates in a narrow margin': (person) => {
    const rows = [person.jobs, person.schools].flatMap((entries, at) => [
      [`# ${person.headings[at]}`, ''],
      ...entries.flatMap(([dates, what, where]) => {
        const [, start = dates, end = ''] = /^(.+ [–-]) (.+)$/.exec(dates) ?? [];
        return [
          [start, what],
          [end, where],
        ];
      }),
    ]);
    rows.push([`# ${person.headings[2]}`, person.skills.join(', ')]);
    return pageOf(
      titleOf(person, 40),
      column(contactOf(person), 420, 40),
      column(
        rows.map(([left]) => left),
        40,
        120,
      ),
      column(
        rows.map(([, right]) => right),
        220,
        120,
      ),
    );
  },

  'PDF, typeset with a sidebar on the right': (person) => {
    const [jobs, schools] = sectionsOf(person, datesBelow);
    return typesetCv(
      [nameOf(person), ...jobs, ...schools],
      [...contactOf(person), `# ${person.headings[2]}`, ...person.skills],
    );
  },

  'DOCX, plain': (person) =>
    docxCv([nameOf(person), ...contactOf(person), ...sectionsOf(person, datesBelow).flat()]),

  'DOCX, name in the page header and entries in tables': (person) =>
    packed({
      headers: {
        default: new Header({ children: [large(nameOf(person)), ...paragraphsOf(contactOf(person))] }),
      },
      children: [person.jobs, person.schools]
        .flatMap((entries, at) => [
          ...paragraphsOf([`# ${person.headings[at]}`]),
          tableOf(entries.map(([dates, ...rest]) => [[dates], rest])),
        ])
        .concat(paragraphsOf([`# ${person.headings[2]}`]), tableOf([person.skills.map((skill) => [skill])])),
    }),

  'DOCX, columns made of a table, and text boxes': (person) => {
    const [jobs, schools, skills] = sectionsOf(person, datesBelow);
    const box = (children) => new Textbox({ style: { width: '200pt', height: 'auto' }, children });
    return packed({
      children: [
        box([large(nameOf(person)), ...paragraphsOf(contactOf(person))]),
        tableOf([
          [jobs.slice(0, 1), schools.slice(0, 1)],
          [jobs.slice(1), schools.slice(1)],
        ]),
        box(paragraphsOf(skills)),
      ],
    });
  },
};
