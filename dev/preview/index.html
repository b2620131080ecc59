<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Rollsift preview</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/fonts.css" vite-ignore />
  </head>
  <body>
    <div id="root"></div>
    <script type="module" src="./shell/main.js"></script>
  </body>
</html>
