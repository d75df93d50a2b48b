<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width" />
    <title>Quarterjar</title>
    <link rel="icon" href="data:," />
    <style>
      body {
        margin: 30vh 24px 0;
        background: #ffde1a;
        color: #111;
        font:
          17px system-ui,
          sans-serif;
        text-align: center;
      }
    </style>
  </head>
  <body>
    <main>
      <h1>That’s all for here</h1>
      <p>Close this page to go back to Quarterjar.</p>
    </main>
  </body>
</html>
