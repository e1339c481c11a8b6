<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>SOP Builder</title>
    <link rel="icon" href="/preview/icon.svg" />
    <link rel="stylesheet" href="/preview/screen.css" />
  </head>
  <body>
    <p id="device-notice" role="status" hidden></p>
    <div id="root"></div>
  </body>
</html>
