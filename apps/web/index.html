<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta
      name="description"
      content="Roleplay chat with your own characters. Reads and writes SillyTavern files."
    />
    <meta name="referrer" content="no-referrer" />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#f1f4f3" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#0e161a" media="(prefers-color-scheme: dark)" />
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="apple-touch-icon" href="/icon-maskable-512.png" />
    <title>Inkfern</title>
    <link rel="icon" href="/logo.svg" type="image/svg+xml" />
  </head>
  <body>
    <div id="root"></div>
    <noscript>Inkfern needs JavaScript. Turn it on and reload this page.</noscript>
    <script type="module" src="/src/main.ts"></script>
  </body>
</html>
