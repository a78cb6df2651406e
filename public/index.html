<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta
      name="description"
      content="An optics lab: examples, a Studio, a 3D bench and puzzles, all offline."
    />
    <meta name="theme-color" content="#000000" />
    <title>Sundog</title>
    <link rel="icon" href="favicon.svg" />
    <link rel="apple-touch-icon" href="icon-192.png" />
    <link rel="manifest" href="manifest.json" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      html {
        color-scheme: dark;
        scrollbar-color: #3a3a3a transparent;
        overscroll-behavior: none;
      }
      body {
        margin: 0;
        overflow: hidden;
        background: #000 url("favicon.svg") center / 128px no-repeat;
      }
      #root {
        display: flex;
      }
    </style>
  </head>
  <body>
    <noscript>Sundog needs JavaScript to trace its rays.</noscript>
    <div id="root"></div>
  </body>
</html>
