<!doctype html>
<html lang="en">
  <head>
    <meta charset="UTF-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <!-- The app sets the icon. Until then, this keeps browsers from asking for /favicon.ico. -->
    <link rel="icon" href="data:," />
    <title>Tenon</title>
  </head>
  <body>
    <div id="root"></div>
    <script type="module" src="/src/main.tsx"></script>
  </body>
</html>
