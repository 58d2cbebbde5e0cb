import type { Metadata } from 'next';
import { connection } from 'next/server';
import type { ReactElement, ReactNode } from 'react';
import './globals.css';

export const metadata: Metadata = { title: 'Hiring', referrer: 'no-referrer' };

export default async function RootLayout({ children }: { children: ReactNode }): Promise<ReactElement> {
  // Scripts need the nonce of their own reply, so no page can be rendered ahead of its request.
  await connection();
  return (
    <html lang="en">
      <body className="text-body min-h-dvh font-sans antialiased">{children}</body>
    </html>
  );
}
