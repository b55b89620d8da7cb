<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="dark light" />
    <meta name="format-detection" content="telephone=no" />
    <meta name="robots" content="noindex" />
    <title>Virtual Queue Counter</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/src/styles.css" />
    <script type="module" src="/src/main.tsx"></script>
  </head>
  <body>
    <div id="page">
      <p class="text-quiet p-4 pt-32 text-center">{loading}</p>
      <p class="after-a-while p-4 text-center">{stuck}</p>
    </div>
    <script id="page-data" type="application/json">null</script>
  </body>
</html>
