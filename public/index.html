<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" media="(prefers-color-scheme: light)" content="#FAF8F5" />
    <meta name="theme-color" media="(prefers-color-scheme: dark)" content="#1A1715" />
    <title>Product Photo Studio</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      html {
        background: #faf8f5;
      }
      @media (prefers-color-scheme: dark) {
        html {
          background: #1a1715;
        }
      }
      body {
        margin: 0;
        overflow: hidden;
        overscroll-behavior: none;
      }
      #root {
        display: flex;
      }
    </style>
  </head>
  <body>
    <noscript>Product Photo Studio needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
