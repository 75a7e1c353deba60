<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <meta
      name="description"
      content="Every map tile you ride through is yours. Record rides on your phone or watch, import your history and grow your square."
    />
    <link rel="icon" href="/logo.svg" type="image/svg+xml" />
    <title>Quadrello</title>
  </head>
  <body>
    <div id="root"></div>
    <noscript>Turn on JavaScript to use the Quadrello website.</noscript>
    <script type="module" src="/src/main.tsx"></script>
  </body>
</html>
