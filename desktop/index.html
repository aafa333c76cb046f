<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="theme-color" content="#0F3F8C" />
    <meta name="robots" content="noindex" />
    <link rel="icon" href="/icon.svg" />
    <link rel="manifest" href="/manifest.webmanifest" />
    <title>Porchlight</title>
  </head>
  <body>
    <noscript>Porchlight needs JavaScript. Allow it for this page, then reload.</noscript>
    <div id="root"></div>
    <script type="module" src="./main.ts"></script>
  </body>
</html>
