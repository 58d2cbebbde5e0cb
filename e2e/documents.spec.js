import fs from 'node:fs';
import { scannedPdf } from '../services/api/testing/awkward-files.js';
import { cvLines, docxCv, pdfCv } from '../services/api/testing/cv-files.js';
import { button, expect, test, text } from './support/test.js';

async function send(page, label, name, buffer) {
  const choosing = page.waitForEvent('filechooser');
  await button(page, label).click();
  await (await choosing).setFiles({ name, mimeType: 'application/pdf', buffer });
}

test('staff upload files, read them in the app and download them', async ({ page, company, open }) => {
  const { candidate } = await company.applicant(await company.openRequisition());
  const cv = pdfCv(cvLines());
  await open(company.recruiter, `/candidates/${candidate.id}?tab=documents`);

  await send(page, 'Upload CV', 'scan.pdf', scannedPdf());
  await expect(text(page, 'This file has no text to read.')).toBeVisible();
  await expect(button(page, 'Retry')).toBeVisible();
  await send(page, 'Upload CV', 'cv.pdf', cv);
  await expect(text(page, "2 years · Bachelor's degree · 1 skill")).toBeVisible();
  await send(page, 'Add other file', 'letter.docx', await docxCv(['Cover letter', 'I like tidy numbers.']));

  await button(page, /letter\.docx/).click();
  await expect(text(page, 'I like tidy numbers.')).toBeVisible();
  await button(page, 'Back').click();

  await button(page, /cv\.pdf/).click();
  await expect(page.getByLabel('Page 1 of 1')).toContainText('Northwind Traders');
  const downloading = page.waitForEvent('download');
  await button(page, 'Download').click();
  expect(fs.readFileSync(await (await downloading).path())).toEqual(cv);
});
