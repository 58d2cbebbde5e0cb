import { conflict } from '@hiring/shared/api';
import { candidateActions, SCORED_FACTS } from '@hiring/shared/candidates';
import type { CandidateFields, candidateSchema, NewCandidate } from '@hiring/shared/candidates';
import { listed } from '@hiring/shared/format';
import { skillKey } from '@hiring/shared/skills';
import { Injectable } from '@nestjs/common';
import type { z } from 'zod';
import { holderOf, holdJob, IntakeService } from '../applications/intake.service';
import { applicationsOf } from '../applications/read-applications';
import { Database } from '../database/database';
import type { Db } from '../database/scope';
import type { Candidate } from '../generated/client';
import type { Caller } from '../http/caller';
import { addToTimeline } from '../timeline/add-to-timeline';
import { lockCandidate, refuseErased, visibleCandidate } from './access';
import { combine } from './combine';
import { distinctSkills, givenFacts } from './facts';
import { ProfileService } from './profile.service';

export type CandidateReply = z.input<typeof candidateSchema>;

const FIELD_NAMES: Record<keyof CandidateFields, string> = {
  name: 'name',
  email: 'email',
  phone: 'phone',
  source: 'source',
  skills: 'skills',
  yearsExperience: 'years of experience',
  educationLevel: 'education',
};
const FIELDS = Object.keys(FIELD_NAMES) as (keyof CandidateFields)[];

export async function readCandidate(db: Db, caller: Caller, id: string): Promise<CandidateReply> {
  const candidate = await visibleCandidate(db, caller, id);
  const applications = await applicationsOf(db, caller, id);
  return { ...candidate, applications, actions: candidateActions(caller, candidate) };
}

async function refuseTakenEmail(db: Db, email: string, exceptId?: string): Promise<void> {
  const holder = await holderOf(db, email);
  if (!holder || holder.id === exceptId) return;
  throw conflict('duplicate_email', `${holder.name} already has the address ${email}.`, {
    candidateId: holder.id,
    candidateName: holder.name,
  });
}

function tidied<Fields extends Partial<CandidateFields>>(fields: Fields): Fields {
  return {
    ...fields,
    ...(fields.phone === '' && { phone: null }),
    ...(fields.skills && { skills: distinctSkills(fields.skills) }),
  };
}

/** A skill that staff leave out of the list is struck off, also where it was matched only in a CV's text. */
async function removedSkillsAfter(db: Db, candidate: Candidate, skills: string[]): Promise<string[]> {
  const applications = await db.application.findMany({
    where: { candidateId: candidate.id },
    select: { matchedSkills: true },
  });
  const shown = [...candidate.skills, ...applications.flatMap(({ matchedSkills }) => matchedSkills)];
  const kept = skills.map((skill) => skillKey(skill));
  const removed = new Set([...candidate.removedSkills, ...shown.map((skill) => skillKey(skill))]);
  return [...removed].filter((key) => !kept.includes(key));
}

@Injectable()
export class CandidatesService {
  constructor(
    private readonly database: Database,
    private readonly intake: IntakeService,
    private readonly profiles: ProfileService,
  ) {}

  create(caller: Caller, body: NewCandidate): Promise<CandidateReply> {
    return this.enter(caller, body, async (db, fields) => {
      await refuseTakenEmail(db, fields.email);
      return db.candidate.create({
        data: { ...fields, companyId: db.companyId, statedFacts: givenFacts(fields) },
      });
    });
  }

  addDetails(caller: Caller, id: string, body: NewCandidate): Promise<CandidateReply> {
    return this.enter(caller, body, async (db, fields) => {
      const known = await lockCandidate(db, id);
      refuseErased(known);
      const { data, differences } = combine(known, {
        ...fields,
        statedFacts: givenFacts(fields),
        removedSkills: [],
      });
      const text = ['Was added again, and merged into this record.', ...differences].join('\n');
      await addToTimeline(db, { candidateId: id, type: 'system', body: text, authorId: caller.id });
      return db.candidate.update({ where: { id }, data });
    });
  }

  update(caller: Caller, id: string, body: Partial<CandidateFields>): Promise<CandidateReply> {
    const fields = tidied(body);
    return this.database.transaction(caller, async (db) => {
      await visibleCandidate(db, caller, id);
      if (fields.email) await refuseTakenEmail(db, fields.email, id);
      const before = await lockCandidate(db, id);
      refuseErased(before);

      const cleared: string[] = SCORED_FACTS.filter((fact) => fields[fact] === null);
      const statedFacts = [...new Set([...before.statedFacts, ...givenFacts(fields)])].filter(
        (fact) => !cleared.includes(fact),
      );
      const removedSkills = fields.skills && (await removedSkillsAfter(db, before, fields.skills));
      const after = await db.candidate.update({
        where: { id },
        data: { ...fields, statedFacts, removedSkills },
      });
      const changed = FIELDS.filter((name) => String(before[name]) !== String(after[name]));
      if (changed.length > 0) {
        const text = `Corrected ${listed(changed.map((name) => FIELD_NAMES[name]))}.`;
        await addToTimeline(db, { candidateId: id, type: 'system', body: text, authorId: caller.id });
      }
      await this.profiles.refresh(db, id);
      return readCandidate(db, caller, id);
    });
  }

  /** Saves what the "Add candidate" form holds, and adds the person to its requisition. */
  private enter(
    caller: Caller,
    { requisitionId, ...fields }: NewCandidate,
    save: (db: Db, fields: CandidateFields) => Promise<Candidate>,
  ): Promise<CandidateReply> {
    return this.database.transaction(caller, async (db) => {
      const job = requisitionId && (await holdJob(db, requisitionId));
      const candidate = await save(db, tidied(fields));
      const attached =
        job && (await this.intake.attach(db, candidate, job, { ...fields, actorId: caller.id }));
      if (!attached || attached.isRepeat) await this.profiles.refresh(db, candidate.id);
      return readCandidate(db, caller, candidate.id);
    });
  }
}
