import { invalid, Refusal } from '@hiring/shared/api';
import { composePosting, DRAFT_UNAVAILABLE, isFactLine, reviewDescription } from '@hiring/shared/drafting';
import type { Draft, DraftRequest, RewriteRequest } from '@hiring/shared/drafting';
import { bullet, paragraph, readBlocks, textOf, writeBlocks } from '@hiring/shared/rich-text';
import { Injectable } from '@nestjs/common';
import type { Caller } from '../http/caller';
import { log } from '../logging/log';
import { RateLimits, type RateLimit } from '../rate-limits/rate-limits';
import { CompanyTextService } from './company-text.service';
import { readFinished, readSoFar, type ModelReply } from './model-reply';
import { ModelService } from './model.service';
import { ModelError, type Task } from './models/language-model';
import { draftTask, rewriteTask, TEST_TASK } from './prompts';

const DRAFTS: RateLimit = { what: 'drafts', max: 120, minutes: 60 };
const PROGRESS_MS = 80;

export interface Audience {
  signal: AbortSignal;
  /** The text so far, and how many drafts are ahead of this one. */
  onProgress?: (html: string, ahead: number) => void;
}

/** Writes proposals. It stores nothing, and logs no text. */
@Injectable()
export class DraftsService {
  constructor(
    private readonly models: ModelService,
    private readonly companyText: CompanyTextService,
    private readonly rateLimits: RateLimits,
  ) {}

  async draft(caller: Caller, request: DraftRequest, audience: Audience): Promise<Draft> {
    const employer = await this.companyText.employer(caller);
    const compose = (reply: ModelReply): string => composePosting(request, employer, reply, request.language);
    const html = await this.write(caller, draftTask(request, employer.name), compose, audience);
    return { html, findings: reviewDescription(html, request, employer) };
  }

  async rewrite(caller: Caller, request: RewriteRequest, audience: Audience): Promise<Draft> {
    const blocks = readBlocks(request.html);
    const facts = blocks.filter(isFactLine);
    const prose = blocks.filter((block) => !facts.includes(block));
    if (prose.length === 0)
      throw invalid({ html: 'This section holds only facts from the request. Change them there.' });
    const section = {
      paragraphs: prose.filter(({ kind }) => kind !== 'item').map(textOf),
      bullets: prose.filter(({ kind }) => kind === 'item').map(textOf),
    };
    const compose = ({ paragraphs = [], bullets = [] }: ModelReply): string =>
      writeBlocks([
        ...paragraphs.filter(Boolean).map(paragraph),
        ...facts,
        ...bullets.filter(Boolean).map(bullet),
      ]);
    const html = await this.write(caller, rewriteTask(request, section), compose, audience);
    const findings = reviewDescription(html, request, await this.companyText.employer(caller));
    // What a whole posting lacks is no fault of one section.
    return { html, findings: findings.filter(({ at }) => at) };
  }

  async test(caller: Caller, audience: Audience): Promise<{ problem: string | null; seconds: number }> {
    const started = performance.now();
    const problem = await this.write(caller, TEST_TASK, () => '', audience).then(
      () => null,
      (error: unknown) => {
        if (error instanceof Refusal && error.cause instanceof ModelError) return error.cause.message;
        throw error;
      },
    );
    return { problem, seconds: Math.round((performance.now() - started) / 100) / 10 };
  }

  private async write(
    caller: Caller,
    task: Task,
    compose: (reply: ModelReply) => string,
    { signal, onProgress }: Audience,
  ): Promise<string> {
    await this.rateLimits.spend(DRAFTS, caller.id);
    let text = '';
    let pending: NodeJS.Timeout | undefined;
    const show = (ahead = 0): void => {
      pending = undefined;
      onProgress?.(compose(readSoFar(text)), ahead);
    };
    const onText = (piece: string): void => {
      text += piece;
      pending ??= setTimeout(show, PROGRESS_MS);
    };
    show();
    try {
      await this.models.model.write(task, { signal, asker: caller, onText, onQueued: show });
      return compose(readFinished(text, task.schema.required));
    } catch (error) {
      if (!(error instanceof ModelError)) throw error;
      log.warn({ reason: error.code }, 'the model gave no draft');
      throw Object.assign(new Refusal(503, 'draft_unavailable', DRAFT_UNAVAILABLE, { reason: error.code }), {
        cause: error,
      });
    } finally {
      clearTimeout(pending);
    }
  }
}
