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
        overflow: hidden;
      }
      #root {
        display: flex;
        flex-direction: column;
      }
      #root [role='dialog'] {
        outline: 0;
      }
      /* Hidden overflow still scrolls to a focused field, which would push a rising sheet out of place. */
      #root [role='dialog'] > * {
        overflow: clip !important;
      }
    </style>
    <script src="/app/first-paint.js"></script>
  </head>
  <body>
    <noscript>Shot Analysis needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
