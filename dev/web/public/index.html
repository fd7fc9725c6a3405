<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Wishbow</title>
    <link rel="icon" href="/art/logo.svg" />
    <link rel="stylesheet" href="/phone.css" />
    <link rel="stylesheet" href="/desktop.css" />
    <script src="/config.js"></script>
    <script src="/dev/web/index.bundle?platform=web&dev=true&lazy=false" defer></script>
  </head>
  <body>
    <div id="splash"><img src="/art/logo.svg" alt="Loading" /></div>
  </body>
</html>
