<!doctype html>
<html lang="en">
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
        background: rgb(var(--page));
      }
      #root {
        display: flex;
      }
      /* Inside the edge, since cards and lists clip what is outside it. */
      :focus-visible {
        outline: 2px solid rgb(var(--brand)) !important;
        outline-offset: -2px !important;
      }
      .bg-brand:focus-visible,
      :focus-visible:has(> .bg-brand) {
        outline-color: rgb(var(--ink)) !important;
      }
      /* It leaves no room for AM and PM. Phones open their picker without it, and at a desk times are typed. */
      input[type="time"]::-webkit-calendar-picker-indicator {
        display: none;
      }
    </style>
  </head>
  <body>
    <noscript>This app needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
