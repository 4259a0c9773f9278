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
    <link rel="preload" href="/elections/current" as="fetch" crossorigin />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
        background: #ffffff;
      }
      #root {
        display: flex;
      }
      #splash {
        position: fixed;
        inset: 0;
        margin: auto;
        color: #6e1423;
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #151313;
        }
        #splash {
          color: #edb3ba;
        }
      }
    </style>
  </head>
  <body>
    <noscript>
      <p>Active JavaScript en su navegador para usar este servicio.</p>
      <p lang="en">Turn on JavaScript in your browser to use this service.</p>
    </noscript>
    <svg id="splash" width="96" height="96" viewBox="0 0 24 24" aria-hidden="true">
      <path
        d="M7 13H3v8.5h18V13h-4M5.5 16.5h13M7 16.5v-14h10v14M9.5 8.5l2 2l3-4"
        fill="none"
        stroke="currentColor"
        stroke-width="1.3"
      />
    </svg>
    <div id="root"></div>
  </body>
</html>
