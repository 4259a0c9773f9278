<!doctype html>
<!-- Expo takes a template only from inside the project. This is the app's, without its splash. -->
<html lang="%LANG_ISO_CODE%" style="height: 100%; color-scheme: light dark">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <title>%WEB_TITLE%</title>
  </head>
  <body style="height: 100%; margin: 0; overflow: hidden">
    <div id="root" style="display: flex; height: 100%"></div>
  </body>
</html>
