// What must hold in any outage, and after it.
import assert from 'node:assert/strict';
import { upload } from '../../services/api/testing/hiring-steps.js';
import { cvOf } from '../whole-hire.js';

/** The app gives up after 30 seconds, and could then only say that the server cannot be reached. */
export async function promptly(what, call, seconds = 25) {
  let timer;
  const late = new Promise((_, reject) => {
    timer = setTimeout(() => reject(new Error(`${what} took more than ${seconds} s`)), seconds * 1000);
  });
  return Promise.race([call, late]).finally(() => clearTimeout(timer));
}

export async function refused(what, call, code, seconds) {
  const { status, body } = await promptly(what, call, seconds);
  assert.equal(`${status} ${body?.code}`, `503 ${code}`, `${what} gave ${status} ${body?.code}`);
}

export const uploadCv = async ({ recruiter }, { candidate, application }) =>
  recruiter.try(
    'POST',
    `/candidates/${candidate.id}/documents`,
    upload(await cvOf(candidate), 'cv.docx', { applicationId: application.id }),
  );
