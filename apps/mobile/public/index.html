<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
        background: #f4f7fb;
      }
      #root {
        display: flex;
      }
      #root:empty::before {
        content: 'Loading Hiring…';
        margin: auto;
        font: 600 15px system-ui;
        color: #55657c;
      }
      /* A covered screen keeps its layout, so going back is quick. No hidden screen is painted or takes the focus. */
      @supports (content-visibility: hidden) {
        [aria-hidden='true'][style*='display: none'],
        [style*='z-index: -1'] > [aria-hidden='true'] {
          display: flex !important;
          content-visibility: hidden;
        }
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #080d18;
        }
        #root:empty::before {
          color: #8b9cb3;
        }
      }
    </style>
  </head>
  <body>
    <noscript>Hiring needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
