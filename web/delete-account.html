<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="dark" />
    <link rel="icon" href="../mobile/assets/notification-icon.png" />
    <title>Delete your Fourways account</title>
    <script type="module" src="./src/delete-account/main.jsx"></script>
  </head>
  <body>
    <div id="root"></div>
    <noscript
      >To delete your Fourways account, open the app, and tap Settings, then Delete
      account.</noscript
    >
  </body>
</html>
