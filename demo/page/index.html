<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title data-text="title">Towing demo</title>
    <link rel="icon" href="/desk/icon.svg" />
    <link rel="stylesheet" href="/demo/style.css" />
    <script type="module" src="/demo/main.js"></script>
  </head>
  <body>
    <header class="guide">
      <h1 data-text="next"></h1>
      <p id="next" role="status"></p>
    </header>
    <section class="controls" data-label="controls">
      <label class="signal"
        ><input id="no-signal" type="checkbox" role="switch" /><span data-text="noSignal"></span
      ></label>
      <button id="send" type="button" disabled data-text="send"></button>
      <dl>
        <div>
          <dt data-text="drivers"></dt>
          <dd id="usernames"></dd>
        </div>
        <div>
          <dt data-text="password"></dt>
          <dd id="password"></dd>
        </div>
      </dl>
      <a href="/docs" target="_blank" data-text="reference"></a>
    </section>
    <main>
      <iframe id="phone" data-title="phone"></iframe>
      <iframe id="desk" data-title="desk"></iframe>
    </main>
  </body>
</html>
