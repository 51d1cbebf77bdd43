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
      /* What components/ui/elements.web.tsx draws, laid out as on a phone. Any utility class overrides these. */
      :where(.box, .words) {
        flex-shrink: 0;
        min-width: 0;
        text-align: start;
      }
      :where(.box) {
        position: relative;
        display: flex;
        flex-direction: column;
        align-items: stretch;
        align-content: flex-start;
        min-height: 0;
      }
      :where(button.box) {
        touch-action: manipulation;
        user-select: none;
        -webkit-user-select: none;
      }
      :where(.words) {
        max-width: 100%;
        line-height: normal;
        white-space: pre-wrap;
        overflow-wrap: break-word;
      }
      :where(.one-line) {
        overflow: clip;
        white-space: nowrap;
        text-overflow: ellipsis;
      }
      /* It looks the same, and spares the browser a scroll area for each. */
      .box.overflow-hidden {
        overflow: clip;
      }
      /* Out of sight and out of the keyboard's reach, with its layout and scroll position kept. */
      .dormant {
        content-visibility: hidden;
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
