<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Amptap</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./fonts.css" />
    <link rel="stylesheet" href="./phone/phone.css" />
  </head>
  <body>
    <div id="root"></div>
    <section id="share-sheet" popover>
      <header>
        <h2>Simulated share sheet</h2>
        <button popovertarget="share-sheet">Close</button>
      </header>
      <p></p>
    </section>
    <script type="module" src="./phone/index.js"></script>
  </body>
</html>
