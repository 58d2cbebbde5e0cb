import { formatDay, formatInstant, formatMoney } from '@hiring/shared/format';
import type { SigningPage } from '@hiring/shared/offers';
import { PAY_PERIOD_LABELS } from '@hiring/shared/terms';
import type { ReactElement } from 'react';

/** What a candidate looks for first. The letter below it is what they sign. */
export function OfferSummary({ letter }: { letter: NonNullable<SigningPage['letter']> }): ReactElement {
  const { jobTitle, salary, currency, payPeriod, locale, startDate, expiresAt, timeZone } = letter;
  const facts = [
    ['Pay', `${formatMoney(salary, currency, locale)} ${PAY_PERIOD_LABELS[payPeriod]}`],
    ['Start', formatDay(startDate)],
    ['Please answer by', `${formatInstant(expiresAt, timeZone)} time`],
  ];
  return (
    <section className="rounded-card bg-linear-135 from-[#3263b0] to-[#1a2744] p-5 text-white">
      <h2 className="text-2xl font-extrabold">{jobTitle}</h2>
      <dl className="mt-4 flex flex-wrap gap-x-8 gap-y-3">
        {facts.map(([label, value]) => (
          <div key={label}>
            <dt className="text-sm text-white/85">{label}</dt>
            {/* Browsers and the server space some amounts differently. */}
            <dd suppressHydrationWarning className="font-bold">
              {value}
            </dd>
          </div>
        ))}
      </dl>
    </section>
  );
}
