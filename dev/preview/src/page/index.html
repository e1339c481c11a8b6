<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>SOP Builder preview</title>
    <link rel="icon" href="icon.svg" />
    <link rel="stylesheet" href="page.css" />
    <script type="module" src="page.js"></script>
  </head>
  <body>
    <main>
      <div id="phone"><iframe title="Phone" src="/"></iframe></div>
    </main>

    <aside>
      <header>
        <img src="icon.svg" alt="" width="44" height="44" />
        <div>
          <h1>SOP Builder</h1>
          <p>Development preview · <span id="device-name"></span></p>
        </div>
      </header>

      <section>
        <h2>Data</h2>
        <button id="load-samples" class="primary">Load sample workspace</button>
        <button id="reset-device">Reset device</button>
        <a id="open-device" target="_blank"></a>
      </section>

      <section>
        <h2>Conditions</h2>
        <label class="switch">Offline <input type="checkbox" role="switch" name="isOffline" /></label>
        <label class="switch">Disk full <input type="checkbox" role="switch" name="isDiskFull" /></label>
      </section>

      <section id="camera-permission">
        <h2 id="camera-title">Camera permission</h2>
        <div class="segments" role="radiogroup" aria-labelledby="camera-title">
          <label><input type="radio" name="cameraPermission" value="granted" />Allow</label>
          <label><input type="radio" name="cameraPermission" value="undetermined" />Ask</label>
          <label><input type="radio" name="cameraPermission" value="blocked" />Deny</label>
        </div>
        <p id="settings-hint" role="status" hidden>The app opened Settings. Choose Allow to return to it.</p>
      </section>

      <section>
        <h2 id="size-title">Screen size</h2>
        <div class="segments" role="radiogroup" aria-labelledby="size-title">
          <label><input type="radio" name="screenSize" value="320" />320</label>
          <label><input type="radio" name="screenSize" value="390" />390</label>
          <label><input type="radio" name="screenSize" value="430" />430</label>
          <label><input type="radio" name="screenSize" value="tablet" />Tablet</label>
        </div>
      </section>
    </aside>
  </body>
</html>
