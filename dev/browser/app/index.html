<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <!-- After a failed request, Firestore's SDK would probe a Google host. -->
    <meta
      http-equiv="Content-Security-Policy"
      content="img-src 'self' data: blob: http://127.0.0.1:*; connect-src 'self' http://127.0.0.1:*" />
    <title>Porchlight</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./app.css" />
  </head>
  <body>
    <div id="root"><p class="waiting">Starting Porchlight…</p></div>
    <script type="module" src="./main.tsx"></script>
  </body>
</html>
