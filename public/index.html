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
    <link rel="manifest" href="/app/manifest.webmanifest" />
    <link rel="apple-touch-icon" href="/app/icon-maskable.png" />
    <script async src="/app/warm-up.js"></script>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: #f8faf7;
      }
      #root {
        display: flex;
      }
      #starting {
        margin: auto;
        /* The app's own fonts, so that the browser has found them by the time it is drawn. */
        font:
          700 20px system-ui,
          "Segoe UI",
          Roboto,
          Helvetica,
          Arial,
          sans-serif,
          "Apple Color Emoji",
          "Segoe UI Emoji",
          "Segoe UI Symbol";
        text-align: center;
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #0d1b2a;
        }
      }
    </style>
  </head>
  <body>
    <noscript>Home Services needs JavaScript.</noscript>
    <div id="root">
      <!-- Shown until the script has arrived. -->
      <div id="starting">
        <svg
          width="88"
          height="88"
          viewBox="0 0 100 100"
          stroke-linecap="round"
          stroke-linejoin="round"
          aria-hidden="true"
        >
          <rect width="100" height="100" rx="23" fill="#4a7c59" />
          <path
            d="M50 24L75 45V73H25V45Z"
            fill="#fff"
            stroke="#fff"
            stroke-width="8"
          />
          <path
            d="M39.5 56l8 8 14-16"
            fill="none"
            stroke="#4a7c59"
            stroke-width="6.5"
          />
        </svg>
        <p>Home Services</p>
      </div>
    </div>
  </body>
</html>
