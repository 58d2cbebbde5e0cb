import { conflict, notFound } from '@hiring/shared/api';
import {
  applicationApi,
  candidateActions,
  candidateApi,
  candidateSearchApi,
  stageApi,
  timelineApi,
} from '@hiring/shared/candidates';
import { documentApi } from '@hiring/shared/documents';
import { interviewApi } from '@hiring/shared/interviews';
import { randomUUID } from 'expo-crypto';
import CandidateRoute from '@/app/candidates/[id]/index';
import { fireEvent, onePage, openApp, screen, StandIn, waitFor } from '@/testing/open-app';

const routes = { 'candidates/[id]/index': CandidateRoute };
const press = async (name) => fireEvent.press(await screen.findByRole('button', { name }));

/** Mei Tan is in Interview, with one interview ahead. A second record has her old address. */
function hiring() {
  const server = new StandIn();
  const companyId = server.company.id;
  const stages = Object.entries({
    Applied: 'active',
    Interview: 'active',
    Hired: 'hired',
    Rejected: 'rejected',
  }).map(([name, kind], order) => ({ id: randomUUID(), companyId, name, kind, order }));
  const person = (email) => ({
    ...{ id: randomUUID(), companyId, name: 'Mei Tan', email, phone: null, source: 'referral', skills: [] },
    ...{ yearsExperience: 3, educationLevel: null, createdAt: new Date(), deletedAt: null },
  });
  const [mei, twin] = [person('mei@example.com'), person('mei.old@example.com')];
  const about = { candidateId: mei.id, candidateName: mei.name, requisitionTitle: 'Data Analyst' };
  const application = {
    ...{
      ...about,
      id: randomUUID(),
      requisitionId: randomUUID(),
      source: 'referral',
      hasUnsignedOffer: false,
    },
    ...{
      stageId: stages[1].id,
      stageName: 'Interview',
      stageKind: 'active',
      appliedAt: new Date(),
      hiredAt: null,
    },
    ...{ score: null, scoreBreakdown: null, scoredOn: null, matchedSkills: [] },
    requirements: { requiredSkills: [], minYears: 0, educationLevel: 'none' },
  };
  const interview = {
    ...{ ...about, id: randomUUID(), applicationId: application.id, start: new Date(), durationMin: 45 },
    ...{
      interviewerIds: [],
      interviewerNames: [],
      location: '',
      status: 'scheduled',
      feedback: [],
      actions: [],
    },
  };
  const record = ({ caller }) => ({
    ...mei,
    applications: [{ ...application, actions: caller === server.manager ? [] : ['move'] }],
    actions: candidateActions(caller, mei),
  });
  server
    .on(stageApi.list, () => onePage(stages))
    .on(candidateApi.read, record)
    .on(candidateApi.merge, record)
    .on(candidateSearchApi.list, () =>
      onePage([mei, twin].map((each) => ({ ...each, score: null, application: null, applicationCount: 0 }))),
    )
    .on(interviewApi.list, () => onePage([interview]))
    .on(applicationApi.moveMany, () => ({ moved: 1 }));
  for (const list of [documentApi.list, timelineApi.list]) server.on(list, () => onePage([]));
  const open = (as = server.recruiter) => openApp(server, { as, at: `/candidates/${mei.id}`, routes });
  return { server, stages, twin, open };
}

test('a move offers the next stage, and a refusal leaves the sheet open with its reason', async () => {
  const { server, open } = hiring();
  server.on(applicationApi.moveMany, () => {
    throw conflict('no_seat', 'Every seat is taken.');
  });
  await open();
  await press('Move stage');
  await press('Move to Hired');
  expect(await screen.findByText('Every seat is taken.')).toBeOnTheScreen();
  expect(screen.getByText('Now in Interview.')).toBeOnTheScreen();
});

test('a rejection warns of the interviews that it cancels, and sends no email unasked', async () => {
  const { server, stages, open } = hiring();
  await open();
  await press('Move stage');
  await press('Rejected');
  await screen.findByText(/1 upcoming interview will be cancelled.*The candidate is not/);
  await press('Reject');
  await waitFor(() => expect(server.callsTo(applicationApi.moveMany)).toHaveLength(1));
  const [{ body }] = server.callsTo(applicationApi.moveMany);
  expect([body.stageId, body.email]).toEqual([stages[3].id, undefined]);
});

test('a merge offers only other records, and waits for a yes', async () => {
  const { server, twin, open } = hiring();
  await open();
  await press('More actions');
  await press('Merge a duplicate');
  await screen.findByText(twin.email);
  expect(screen.getAllByRole('button', { name: /Mei Tan/ })).toHaveLength(1);
  await press(/mei\.old@example/);
  await screen.findByText('Merge the records?');
  expect(server.callsTo(candidateApi.merge)).toEqual([]);
  await press('Merge');
  await waitFor(() =>
    expect(server.callsTo(candidateApi.merge)).toMatchObject([{ body: { duplicateId: twin.id } }]),
  );
});

test('a hiring manager may only write notes, and a refused one is kept until they discard it', async () => {
  const { server, open } = hiring();
  server.on(timelineApi.addNote, () => {
    throw notFound('candidate');
  });
  await open(server.manager);
  await press('Add note');
  expect(screen.queryByRole('button', { name: /Move stage|More actions/ })).toBeNull();
  fireEvent.changeText(screen.getByLabelText('Note'), 'Strong on SQL');
  await press('Save note');
  await screen.findByText(/merged or deleted/);
  expect(screen.getByText('Strong on SQL')).toBeOnTheScreen();
  await press('Discard');
  await screen.findByText('Discard this note?');
  fireEvent.press(screen.getAllByRole('button', { name: 'Discard' }).at(-1));
  await waitFor(() => expect(screen.queryByText('Strong on SQL')).toBeNull());
});
