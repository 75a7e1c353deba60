<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="data:," />
    <title>Back to Quadrello</title>
  </head>
  <body>
    <p>You can close this tab and continue in the phone preview.</p>
    <script type="module" src="./appLink.ts"></script>
  </body>
</html>
