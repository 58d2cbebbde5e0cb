// Model-labelled descriptions. A head line gives the request:
//   title | location | workplace | employment | pay | years | education | the company's benefits
// `{{kind|clean|planted}}` marks a spot. The clean description takes every first text; each plant takes one second.
import fs from 'node:fs';
import { expect, test, vi } from 'vitest';
import { bullet, heading, paragraph, writeBlocks } from '../../rich-text';
import { NO_COMPANY_TEXT } from '../facts';
import { isAboutFacts } from './finding';
import { reviewDescription } from './review';

vi.setConfig({ testTimeout: 60_000 });

const SPOT = /\{\{(\w+)\|(.*?)\|(.*?)\}\}/g;
const folder = new URL('labelled/', import.meta.url);

function measure(entry) {
  const [head, ...lines] = entry.split('\n');
  const [title, location, workplace, employmentType, pay, years, educationLevel, benefits] = head
    .split('|')
    .map((part) => part.trim());
  const [min, max, currency, payPeriod] = pay.split(/[- ]/);
  const salary =
    pay === 'private' ? { publishPay: false } : { salaryMin: +min, salaryMax: +max, currency, payPeriod };
  const facts = { title, location, workplace, employmentType, minYears: +years, educationLevel, ...salary };
  const employer = { ...NO_COMPANY_TEXT, name: 'Example Works', locale: 'en', currency: 'EUR', benefits };
  const source = lines.join('\n');
  const review = (plantAt) => {
    const text = source.replace(SPOT, (_, kind, clean, planted, at) => (at === plantAt ? planted : clean));
    const blocks = text
      .split('\n')
      .map((line) => ({ '# ': heading, '- ': bullet })[line.slice(0, 2)]?.(line.slice(2)) ?? paragraph(line));
    return reviewDescription(writeBlocks(blocks), facts, employer).filter(isAboutFacts);
  };
  const onClean = review().map(({ kind, quote }) => `${kind}: ${quote}`);
  const plants = [...source.matchAll(SPOT)].map(({ 1: kind, 3: planted, index }) => ({
    name: `${title}: ${planted}`,
    // A false alarm that the clean text also raises is no catch.
    caught: review(index).some(
      (finding) => finding.kind === kind && !onClean.includes(`${kind}: ${finding.quote}`),
    ),
  }));
  return { title, onClean, plants };
}

test.each(fs.readdirSync(folder))(
  '%s: 19 in 20 contradictions are caught, and at most 1 in 20 clean texts is flagged',
  (file) => {
    const results = fs.readFileSync(new URL(file, folder), 'utf8').trim().split('\n\n').map(measure);
    const plants = results.flatMap((result) => result.plants);
    const missed = plants.filter(({ caught }) => !caught).map(({ name }) => name);
    const flagged = results
      .filter(({ onClean }) => onClean.length)
      .map(({ title, onClean }) => `${title}: ${onClean}`);
    const summary = [
      `${file}: caught ${plants.length - missed.length} of ${plants.length}; flagged ${flagged.length} of ${results.length} clean`,
      ...missed.map((name) => `  missed ${name}`),
      ...flagged.map((name) => `  flagged ${name}`),
    ].join('\n');
    console.info(summary);
    expect(missed.length / plants.length, summary).toBeLessThanOrEqual(0.05);
    expect(flagged.length / results.length, summary).toBeLessThanOrEqual(0.05);
  },
);
