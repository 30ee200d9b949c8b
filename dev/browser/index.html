<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Porchlight dev panel</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./panel/layout.css" />
    <link rel="stylesheet" href="./panel/controls.css" />
  </head>
  <body>
    <div id="root"></div>
    <p id="refusal" role="alert" popover></p>
    <script type="module" src="./panel/main.tsx"></script>
  </body>
</html>
