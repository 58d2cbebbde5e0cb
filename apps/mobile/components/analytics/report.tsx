import type { Analytics } from '@hiring/shared/analytics';
import { SOURCE_LABELS } from '@hiring/shared/candidates';
import { counted } from '@hiring/shared/format';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Bars } from '@/components/shell/on-demand';
import { Card, Legend, Prompt, Txt } from '@/components/ui';
import { useMe } from '@/lib/me';
import { FigureTable } from './figure-table';

function TimeToHire({ report: { medianTimeToHireDays: days, hires } }: { report: Analytics }): ReactElement {
  return (
    <Card accent title="Median time-to-hire">
      <Txt kind="figure" color={days === null ? 'quiet' : 'action'}>
        {days === null ? 'No hires' : days < 1 ? 'Under a day' : counted(Math.round(days * 10) / 10, 'day')}
      </Txt>
      {days !== null && <Txt kind="quiet">From applying to hired, over {counted(hires, 'hire')}</Txt>}
    </Card>
  );
}

function Funnel({ report: { funnel, applications } }: { report: Analytics }): ReactElement {
  const { locale } = useMe();
  return (
    <Card title="Funnel" aside={<Txt kind="quiet">{counted(applications, 'application')}</Txt>}>
      <Bars
        bars={funnel.map(({ name, count, reached }) => ({
          label: name,
          parts: [
            { value: count, color: 'action' },
            { value: reached - count, color: 'accentSoft' },
          ],
        }))}
      />
      <Legend
        keys={[
          { label: 'In the stage now', color: 'action' },
          { label: 'Moved on', color: 'accentSoft' },
        ]}
      />
      <FigureTable
        headings={['Now', 'Reached']}
        rows={funnel.map(({ name, count, reached }) => ({
          name,
          cells: [count.toLocaleString(locale), reached.toLocaleString(locale)],
          spoken: `${count} now, ${reached} reached`,
        }))}
      />
    </Card>
  );
}

function Sources({ report: { sources } }: { report: Analytics }): ReactElement {
  const { locale } = useMe();
  const percent = (rate: number): string =>
    rate.toLocaleString(locale, { style: 'percent', maximumFractionDigits: 1 });
  return (
    <Card title="Source effectiveness" aside={<Txt kind="quiet">Hires ÷ applicants</Txt>}>
      {sources.some(({ hires }) => hires > 0) && (
        <Bars
          bars={sources.map(({ source, rate }) => ({
            // A bar has room for one word.
            label: SOURCE_LABELS[source].split(' ')[0] ?? '',
            parts: [{ value: rate * 100, color: 'good' }],
          }))}
        />
      )}
      <FigureTable
        headings={['Applied', 'Hired', 'Rate']}
        rows={sources.map(({ source, applicants, hires, rate }) => ({
          name: SOURCE_LABELS[source],
          cells: [applicants.toLocaleString(locale), hires.toLocaleString(locale), percent(rate)],
          spoken: `${hires} of ${applicants} hired, ${percent(rate)}`,
        }))}
      />
    </Card>
  );
}

export function Report({ report, isNarrowed }: { report: Analytics; isNarrowed: boolean }): ReactElement {
  return (
    <>
      {(report.hires > 0 || report.applications > 0) && <TimeToHire report={report} />}
      {report.applications === 0 ? (
        <Prompt
          icon="stats-chart-outline"
          title={isNarrowed ? 'No applications here' : 'No applications yet'}
          message={
            isNarrowed
              ? 'Try a longer range, or another requisition.'
              : 'The funnel, sources and time-to-hire appear once people apply.'
          }
          action={
            !isNarrowed && {
              label: 'See requisitions',
              look: 'plain',
              onPress: () => router.dismissTo('/requisitions'),
            }
          }
        />
      ) : (
        <>
          <Funnel report={report} />
          <Sources report={report} />
        </>
      )}
    </>
  );
}
