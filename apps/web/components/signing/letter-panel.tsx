import type { SigningPage } from '@hiring/shared/offers';
import { useCallback, useState, useSyncExternalStore, type ReactElement } from 'react';
import { buttonStyle } from '../ui/controls';
import { Callout, Panel } from '../ui/shell';
import { PdfPages } from './pdf-pages';

const VIEWS = { pdf: 'PDF', text: 'Text' } as const;
type View = keyof typeof VIEWS;

/** A whole page is too small to read on a phone, so the text comes first there. */
const viewThatFits = (): View => (matchMedia('(min-width: 600px)').matches ? 'pdf' : 'text');
const unwatched = () => (): void => undefined;

const TABLES =
  '[&_h1]:text-title [&_h1]:mb-2 [&_h1]:text-xl [&_h1]:font-bold [&_table]:my-4 [&_table]:w-full [&_tr]:border-line [&_tr]:border-b [&_th]:text-quiet [&_th]:py-2 [&_th]:pe-4 [&_th]:text-start [&_th]:align-top [&_th]:font-normal [&_td]:text-title [&_table]:leading-6 [&_td]:py-2 [&_td]:align-top [&_td]:font-semibold';

export function LetterPanel({ letter }: { letter: NonNullable<SigningPage['letter']> }): ReactElement {
  const [chosen, setChosen] = useState<View>();
  const fitting = useSyncExternalStore(unwatched, viewThatFits, (): View => 'text');
  const [hasFailed, setHasFailed] = useState(false);
  const fail = useCallback(() => setHasFailed(true), []);
  const view = hasFailed ? 'text' : (chosen ?? (letter.signedAt ? 'pdf' : fitting));

  return (
    <Panel>
      <div className="flex items-center justify-between gap-3">
        <h2 className="text-title text-lg font-bold">The letter</h2>
        {!hasFailed && (
          <div role="group" aria-label="Show the letter as" className="bg-field flex rounded-full">
            {(Object.keys(VIEWS) as View[]).map((name) => (
              <button
                key={name}
                type="button"
                aria-pressed={view === name}
                onClick={() => setChosen(name)}
                className="aria-pressed:bg-action aria-pressed:text-on-action min-h-11 cursor-pointer rounded-full px-4 text-sm font-bold active:opacity-80"
              >
                {VIEWS[name]}
              </button>
            ))}
          </div>
        )}
      </div>
      {hasFailed && <Callout tone="waiting">The PDF cannot be shown here. This is its text.</Callout>}
      <div hidden={view !== 'pdf'} className="-mx-3">
        <PdfPages url={letter.pdfPath} onFail={fail} />
      </div>
      {/* The server escapes every value in this text, and cleans the rest against its allow-list. */}
      <article
        hidden={view !== 'text'}
        className={`rich-text ${TABLES}`}
        dangerouslySetInnerHTML={{ __html: letter.html }}
      />
      {!letter.signedAt && (
        // It rides along the bottom of the screen for as long as the letter is read.
        <div className="bg-card border-line rounded-b-card sticky bottom-0 -mx-5 -mb-5 flex flex-wrap gap-2 border-t p-3 *:grow *:px-4">
          <a href={letter.pdfPath} download className={buttonStyle('plain')}>
            Download
          </a>
          <a href="#answer" className={buttonStyle()}>
            Go to signing
          </a>
        </div>
      )}
    </Panel>
  );
}
