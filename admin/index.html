<!doctype html>
<html lang="bs">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="robots" content="noindex" />
    <meta name="referrer" content="strict-origin" />
    <link rel="icon" href="/favicon.png" />
  </head>
  <body>
    <script type="module" src="/src/main.tsx"></script>
  </body>
</html>
