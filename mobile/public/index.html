<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content" />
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
        background: rgb(var(--color-page));
        -webkit-font-smoothing: antialiased;
      }
      #root {
        display: flex;
      }
      :where(:focus-visible) {
        outline: 2px solid rgb(var(--color-brand));
        outline-offset: 2px;
      }
      /* Sheets and dialogs are appended to the body. These two rules keep a toast above them. */
      body > div:not(#root) {
        position: relative;
        z-index: 1;
      }
      #root :has(#toasts) {
        z-index: auto;
      }
      /* The toast library's own wrappers would swallow taps meant for the header. */
      div:has(> div > #toasts) {
        pointer-events: none !important;
      }
    </style>
  </head>
  <body>
    <noscript>Folds needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
