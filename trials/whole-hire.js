import assert from 'node:assert/strict';
import { docxCv } from '../services/api/testing/cv-docx.js';
import { download } from '../services/api/testing/pdf-tools.js';

export const cvOf = ({ name, email }) =>
  docxCv([name, email, 'Experience', 'Analyst, 2019 - 2023', 'Skills', 'SQL']);

/** One hire over HTTP, from request to closed requisition. */
export async function wholeHire(company) {
  const { recruiter } = company;
  const requisition = await company.openRequisition();
  const applicant = await company.applicant(requisition);
  const { candidate } = applicant;
  const cv = await company.readCv(applicant, await cvOf(candidate), 'cv.docx');
  assert.equal(cv.parseStatus, 'done');
  await company.signedOffer(applicant);
  const signed = (await recruiter.get(`/candidates/${candidate.id}/documents`)).items.find(
    ({ kind }) => kind === 'offer_signed',
  );
  assert.match(
    (await download(await recruiter.get(`/documents/${signed.id}/url`))).toString('latin1'),
    /^%PDF-/,
  );
  await company.move(applicant, 'Hired');
  assert.equal((await recruiter.get(`/requisitions/${requisition.id}`)).status, 'closed');
  return applicant;
}
