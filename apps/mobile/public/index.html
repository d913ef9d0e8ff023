<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content" />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#faf6ee" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#171a16" media="(prefers-color-scheme: dark)" />
    <link rel="manifest" href="/app/manifest.webmanifest" />
    <link rel="icon" href="/app/icons/favicon.png" sizes="48x48" />
    <link rel="apple-touch-icon" href="/app/icons/apple-touch-icon.png" />
    <title>Free Goods</title>
    <style>
      html, body, #root { height: 100%; margin: 0; }
      body { overflow: hidden; background: #faf6ee; }
      #root { display: flex; }
      @media (prefers-color-scheme: dark) { body { background: #171a16; } }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
