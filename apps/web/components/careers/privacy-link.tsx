import type { ReactElement } from 'react';

export function PrivacyLink({ slug }: { slug: string }): ReactElement {
  return (
    <p className="text-quiet text-center text-sm">
      Applied before?{' '}
      <a
        href={`/privacy/${slug}`}
        className="text-action inline-flex min-h-11 items-center font-semibold underline"
      >
        Ask us to delete your data
      </a>
    </p>
  );
}
