import { Document, HeadingLevel, Packer, Paragraph } from 'docx';

export function paragraphsOf(lines) {
  return lines.map((line) =>
    line.startsWith('# ')
      ? new Paragraph({ text: line.slice(2), heading: HeadingLevel.HEADING_1 })
      : new Paragraph(line),
  );
}

export function docxCv([name, ...lines]) {
  const children = [new Paragraph({ text: name, heading: HeadingLevel.TITLE }), ...paragraphsOf(lines)];
  return Packer.toBuffer(new Document({ sections: [{ children }] }));
}
