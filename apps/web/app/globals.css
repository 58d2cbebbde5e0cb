@import 'tailwindcss';
@import '@fontsource-variable/plus-jakarta-sans';

@theme {
  --font-sans: 'Plus Jakarta Sans Variable', system-ui, sans-serif;
  --radius-field: 14px;
  --radius-card: 20px;
  --color-page: #f4f7fb;
  --color-glow: #dde8f8;
  --color-card: #ffffff;
  --color-field: #eef2f7;
  --color-line: #d4dce8;
  --color-title: #1a2744;
  --color-body: #334155;
  --color-quiet: #55657c;
  --color-accent: #4a7fd4;
  --color-action: #3263b0;
  --color-on-action: #ffffff;
  --color-good: #166534;
  --color-waiting: #92400e;
  --color-bad: #b91c1c;
}

@media (prefers-color-scheme: dark) {
  :root {
    --color-page: #080d18;
    --color-glow: #131f35;
    --color-card: #1a2332;
    --color-field: #111827;
    --color-line: #2a3548;
    --color-title: #f0f4f8;
    --color-body: #c8d4e3;
    --color-quiet: #8b9cb3;
    --color-accent: #6b9ae8;
    --color-action: #6b9ae8;
    --color-on-action: #080d18;
    --color-good: #86efac;
    --color-waiting: #fcd34d;
    --color-bad: #fca5a5;
  }
}

@layer base {
  :root {
    color-scheme: light dark;
  }
  body {
    background: linear-gradient(var(--color-glow), var(--color-page) 240px) no-repeat var(--color-page);
  }
  :focus-visible {
    @apply outline-action outline-2 outline-offset-2;
  }
}

/* Cleaned rich text: job descriptions and letters. */
@utility rich-text {
  @apply leading-7 break-words;
  & :is(h2, h3) {
    @apply text-title mt-6 mb-2 text-lg font-bold first:mt-0;
  }
  & :is(p, ul, ol) {
    @apply my-2;
  }
  & li p {
    @apply my-0;
  }
  & ul {
    @apply list-disc ps-6;
  }
  & ol {
    @apply list-decimal ps-6;
  }
  & a {
    @apply text-action underline;
  }
}
