<main class="share">
  <header class="top">
    <img src="/desk/icon.svg" alt="" width="32" height="32" />
    <h1>Your tow truck</h1>
  </header>
  <div role="status"><p id="warning" class="notice" hidden></p></div>
  <div id="map" hidden></div>
  <div class="panel stack">
    <h2 id="headline" aria-live="polite">Loading…</h2>
    <p id="estimate" hidden></p>
    <p id="detail" hidden></p>
    <p id="truck" hidden></p>
    <p id="ages" class="muted" hidden></p>
    <noscript>This page needs JavaScript.</noscript>
  </div>
</main>
