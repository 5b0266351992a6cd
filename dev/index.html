<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Sixfold preview</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./preview/page.css" />
  </head>
  <body>
    <!-- An iframe gives the app a window of the phone's size, so that its modals stay inside the frame. -->
    <main class="phone-frame"><iframe title="Phone"></iframe></main>
    <!-- The iframe's script owns the simulated device, and renders the panel here. -->
    <aside id="panel" aria-label="Phone controls"></aside>
    <script type="module" src="./preview/page.ts"></script>
  </body>
</html>
