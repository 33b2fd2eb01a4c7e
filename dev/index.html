<!DOCTYPE html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, minimum-scale=1, maximum-scale=1, viewport-fit=cover"
    />
    <link rel="icon" href="./preview/icon.svg" />
    <link rel="stylesheet" href="./preview/preview.css" />
    <title>Asterism</title>
  </head>
  <body>
    <div id="root"></div>
    <script type="module" src="./preview/main.ts"></script>
  </body>
</html>
