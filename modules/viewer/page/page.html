<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      http-equiv="Content-Security-Policy"
      content="default-src 'none'; script-src 'SCRIPT_HASH'; style-src 'unsafe-inline'; img-src data:; base-uri 'none'; form-action 'none'"
    />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Sundog</title>
    <link rel="icon" href="data:," />
    <style></style>
  </head>
  <body data-view="loading">
    <main aria-busy="true">
      <header>
        <h1 id="name">Sundog</h1>
        <a id="open" href="./#" target="_blank" rel="noopener"></a>
      </header>
      <p id="note" role="status" hidden></p>
      <div id="stage">
        <div id="bench" hidden>
          <canvas role="img" tabindex="0"></canvas>
          <div aria-hidden="true"></div>
        </div>
        <div id="board" role="img" tabindex="0" hidden><div aria-hidden="true"></div></div>
        <div id="picture-view" hidden></div>
        <div id="problem" role="alert" hidden>
          <h2 id="trouble">Sundog</h2>
          <p id="reason"></p>
        </div>
        <p id="hint" aria-live="polite"></p>
      </div>
      <footer hidden>
        <div id="views" role="group"></div>
      </footer>
      <noscript></noscript>
    </main>
    <script></script>
  </body>
</html>
