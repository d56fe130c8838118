<main class="share">
  <header class="top">
    <img src="/desk/icon.svg" alt="" width="32" height="32" />
    <h1 id="heading" data-line></h1>
  </header>
  <div role="status"><p id="warning" class="notice" data-line hidden></p></div>
  <div id="map" hidden></div>
  <div class="panel stack">
    <h2 id="headline" aria-live="polite" data-line></h2>
    <div>
      <p id="arrival" data-line hidden></p>
      <p id="estimate" data-line hidden></p>
      <p id="detail" data-line hidden></p>
    </div>
    <p id="truck" data-line hidden></p>
    <div class="ages muted">
      <p id="estimateAge" data-line hidden></p>
      <p id="positionAge" data-line hidden></p>
    </div>
    <a id="call" data-line hidden></a>
    <a id="otherCall" data-line hidden></a>
    <noscript>This page needs JavaScript. Esta página necesita JavaScript.</noscript>
  </div>
</main>
