<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Towing demo</title>
    <link rel="icon" href="/desk/icon.svg" />
    <link rel="stylesheet" href="/demo/style.css" />
    <script type="module" src="/demo/main.js"></script>
  </head>
  <body>
    <header class="guide">
      <h1>Next</h1>
      <p id="next" role="status">Starting the demo…</p>
    </header>
    <section class="controls" aria-label="Demo controls">
      <label class="signal"><input id="no-signal" type="checkbox" role="switch" />No signal</label>
      <button id="send" type="button" disabled>Send a sample job</button>
      <dl>
        <div>
          <dt>Drivers</dt>
          <dd id="usernames"></dd>
        </div>
        <div>
          <dt>Password</dt>
          <dd id="password"></dd>
        </div>
      </dl>
      <a href="/docs" target="_blank">API reference</a>
    </section>
    <main>
      <iframe id="phone" title="Driver's phone"></iframe>
      <iframe id="desk" title="Dispatch desk"></iframe>
    </main>
  </body>
</html>
