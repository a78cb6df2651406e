<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      http-equiv="Content-Security-Policy"
      content="default-src 'none'; script-src 'SCRIPT_HASH'; style-src 'unsafe-inline'; img-src data:; base-uri 'none'; form-action 'none'"
    />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Sundog viewer</title>
    <link rel="icon" href="data:," />
    <style></style>
  </head>
  <body data-view="loading">
    <main aria-busy="true">
      <header>
        <h1 id="name">Sundog</h1>
        <a id="open" href="./#" target="_blank" rel="noopener">Open in Sundog</a>
      </header>
      <p id="note" role="status" hidden></p>
      <div id="stage">
        <div id="bench">
          <canvas
            role="img"
            tabindex="0"
            aria-label="The scheme on an optical bench. Arrow keys orbit, with Shift they pan, plus and minus zoom, and 0 resets."
          ></canvas>
          <div aria-hidden="true"></div>
        </div>
        <div id="board"></div>
        <div id="views" role="group" aria-label="View">
          <button id="2d">2D</button>
          <button id="3d">3D</button>
        </div>
        <div id="tools">
          <button id="hide" aria-pressed="false">Hide elements</button>
          <button id="reset">Reset view</button>
        </div>
        <div id="problem" role="alert">
          <h2>This scheme cannot be shown</h2>
          <p id="reason"></p>
        </div>
      </div>
      <noscript>The viewer needs JavaScript to trace its rays.</noscript>
    </main>
    <script></script>
  </body>
</html>
