import { formatInstant } from '@hiring/shared/format';
import { explainLink, type SigningPage } from '@hiring/shared/offers';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { buttonStyle } from '../ui/controls';
import { Callout, Panel, Shell } from '../ui/shell';
import { LetterPanel } from './letter-panel';

interface OutcomeProps {
  page: SigningPage;
  /** It has just taken the form's place, so the reader is brought to it. */
  isNews: boolean;
  children: ReactNode;
}

export function Outcome({
  page: { state, companyName, letter },
  isNews,
  children,
}: OutcomeProps): ReactElement {
  const [title, text] = explainLink(state === 'open' ? 'unavailable' : state, companyName);
  const top = useRef<HTMLDivElement>(null);
  useEffect(() => {
    if (!isNews) return;
    top.current?.focus({ preventScroll: true });
    scrollTo(0, 0);
  }, [isNews]);

  return (
    <div ref={top} tabIndex={-1} className="outline-none">
      <Shell kicker={companyName} title={title}>
        {children}
        <Panel>
          {letter?.signedAt && (
            <Callout tone="good">
              Signed by <bdi>{letter.signerName}</bdi> on {formatInstant(letter.signedAt, letter.timeZone)}{' '}
              time.
            </Callout>
          )}
          <p>{text}</p>
          {letter?.signedAt && (
            <a href={letter.pdfPath} download className={buttonStyle()}>
              Download your copy
            </a>
          )}
        </Panel>
        {letter && <LetterPanel letter={letter} />}
      </Shell>
    </div>
  );
}
