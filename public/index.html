<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover"
    />
    <meta name="color-scheme" content="light dark" />
    <meta
      name="theme-color"
      content="#121517"
      media="(prefers-color-scheme: dark)"
    />
    <meta name="theme-color" content="#f8f7f2" />
    <link rel="manifest" href="/manifest.json" />
    <link rel="apple-touch-icon" href="/icon.png" />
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
        background: #f8f7f2;
        -webkit-font-smoothing: antialiased;
      }
      #root {
        display: flex;
      }
      * {
        scrollbar-width: thin;
        scrollbar-color: #8a8d8b80 transparent;
      }
      :focus-visible {
        outline: 2px solid #0772ff;
        outline-offset: -2px;
      }
      /* A field's frame shows its focus, and a whole panel needs none. */
      [tabindex='-1']:focus-visible,
      input:not([type='checkbox']):focus-visible {
        outline: none;
      }
      [role='button'],
      [role='tab'],
      [role='link'] {
        transition: opacity 150ms;
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #121517;
        }
      }
    </style>
  </head>
  <body>
    <noscript>Train Timetable Map needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
