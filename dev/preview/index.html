<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Muster</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./preview.css" />
  </head>
  <body>
    <aside id="test-logins" aria-label="Test logins"><strong>Test logins</strong></aside>
    <main id="app"></main>
    <script type="module" src="./main.jsx"></script>
  </body>
</html>
