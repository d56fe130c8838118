<main class="share">
  <header class="top">
    <img src="/desk/icon.svg" alt="" width="32" height="32" />
    <h1>Follow your tow</h1>
  </header>
  <div role="status"><p id="warning" class="notice" hidden></p></div>
  <div id="map" hidden></div>
  <div class="panel stack">
    <h2 id="headline" aria-live="polite">Loading…</h2>
    <p id="estimate" hidden></p>
    <p id="detail" hidden></p>
    <p id="truck" hidden></p>
    <div class="ages muted">
      <p id="estimateAge" hidden></p>
      <p id="positionAge" hidden></p>
    </div>
    <noscript>This page needs JavaScript.</noscript>
  </div>
</main>
