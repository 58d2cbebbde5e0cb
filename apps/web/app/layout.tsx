import type { Metadata } from 'next';
import type { ReactElement, ReactNode } from 'react';
import './globals.css';

export const metadata: Metadata = { title: 'Hiring', referrer: 'no-referrer' };

export default function RootLayout({ children }: { children: ReactNode }): ReactElement {
  return (
    <html lang="en">
      <body className="text-body min-h-dvh font-sans antialiased">{children}</body>
    </html>
  );
}
