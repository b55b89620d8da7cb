<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content" />
    <meta name="color-scheme" content="dark light" />
    <link rel="manifest" href="/app/manifest.webmanifest" />
    <link rel="icon" href="/app/icon-192.png" />
    <link rel="apple-touch-icon" href="/app/icon-192.png" />
    <title>Virtual Queue Counter</title>
    <style>
      /* A browser that knows no layers is older than the app allows, and keeps the sentence. */
      #too-old { position: fixed; z-index: 1; top: 0; left: 0; width: 100%; height: 100%; box-sizing: border-box; margin: 0; padding: 24px; background: #fff; color: #000 }
      @layer { #too-old { display: none } }
    </style>
  </head>
  <body>
    <noscript>This app needs JavaScript.</noscript>
    <p id="too-old">This browser is too old for the counter, which needs iOS 15.4, Chrome 100 or newer.</p>
    <div id="root"></div>
  </body>
</html>
