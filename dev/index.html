<!DOCTYPE html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="data:," />
    <title>Pagelight preview</title>
    <style>
      body {
        margin: 0;
        min-height: 100vh;
        display: grid;
        place-items: center;
        background: #e9e9ec;
      }
      iframe {
        width: min(390px, 100vw - 16px);
        height: min(844px, 100vh - 32px);
        border: 8px solid #1a1a2e;
        border-radius: 36px;
      }
    </style>
  </head>
  <body>
    <!-- A frame, so that the app measures a phone-sized window. -->
    <iframe title="Pagelight"></iframe>
    <script>
      document.querySelector('iframe').src = `app.html${location.search}`;
    </script>
  </body>
</html>
