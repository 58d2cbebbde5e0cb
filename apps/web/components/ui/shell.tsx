import type { ReactElement, ReactNode } from 'react';

interface ShellProps {
  /** The small label over the title: usually the company's name. */
  kicker?: ReactNode;
  title: string;
  lead?: ReactNode;
  children: ReactNode;
}

export function Shell({ kicker, title, lead, children }: ShellProps): ReactElement {
  return (
    <main className="mx-auto flex max-w-2xl flex-col gap-4 px-4 pt-10 pb-16 break-words">
      <header className="mb-2">
        {kicker && <p className="text-action text-xs font-bold tracking-widest uppercase">{kicker}</p>}
        <h1 className="text-title mt-1 text-3xl font-extrabold">{title}</h1>
        {lead && <p className="text-quiet mt-2">{lead}</p>}
      </header>
      {children}
    </main>
  );
}

export function Panel({ title, children }: { title?: string; children: ReactNode }): ReactElement {
  return (
    <section className="rounded-card border-line bg-card flex flex-col gap-4 border p-5">
      {title && <h2 className="text-title text-lg font-bold">{title}</h2>}
      {children}
    </section>
  );
}

const TONES = {
  good: 'text-good bg-good/10',
  waiting: 'text-waiting bg-waiting/10',
  bad: 'text-bad bg-bad/10',
};

export function Callout({ tone, children }: { tone: keyof typeof TONES; children: ReactNode }): ReactElement {
  return (
    <p
      role={tone === 'bad' ? 'alert' : 'status'}
      className={`rounded-field px-4 py-3 text-sm font-semibold ${TONES[tone]}`}
    >
      {children}
    </p>
  );
}
