<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./phone.css" />
    <title>Treadle</title>
  </head>
  <body>
    <div id="root"></div>
    <div id="status-bar" aria-hidden="true">
      <span>9:41</span>
      <span class="icons">&#xf08be;&#xf05a9;&#xf0079;</span>
    </div>
    <script type="module" src="./phone.tsx"></script>
  </body>
</html>
