<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, shrink-to-fit=no" />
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
      }
    </style>
  </head>
  <body>
    <noscript>This app needs JavaScript.</noscript>
    <div id="root">
      <!-- The splash screen, until the app draws over it. -->
      <svg
        role="img"
        aria-label="Loading"
        width="96"
        height="96"
        viewBox="0 0 96 96"
        style="margin: auto; border-radius: 22px"
      >
        <rect width="96" height="96" fill="#5a3fd1" />
        <g fill="none" stroke-linecap="round" stroke-linejoin="round">
          <path
            d="M48 17 73 26v21c0 16-10 26-25 32-15-6-25-16-25-32V26z"
            fill="#fff"
            stroke="#fff"
            stroke-width="4"
          />
          <path d="m32 38 10 15 7-10 5 4 10-13" stroke="#5a3fd1" stroke-width="4.5" />
          <path d="M20 60h56" stroke="#5a3fd1" stroke-width="3.5" />
        </g>
      </svg>
    </div>
  </body>
</html>
