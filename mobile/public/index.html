<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="theme-color" content="#047857" />
    <link rel="icon" href="/favicon.svg" />
    <title>Greenstoop</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: hidden;
        background: #f0f8f3;
        -webkit-font-smoothing: antialiased;
      }
      #root {
        display: flex;
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #131716;
        }
      }
    </style>
  </head>
  <body>
    <noscript>Greenstoop needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
