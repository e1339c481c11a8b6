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
    <aside id="server-panel">
      <section>
        <h2>Team server</h2>
        <code id="server-url"></code>
      </section>
      <section id="server-failure" role="status" hidden>
        <h2>The server is not running</h2>
        <p id="server-failure-reason"></p>
        <p>The app still works on this device only.</p>
      </section>
      <iframe id="inbox" title="Mail inbox" hidden></iframe>
    </aside>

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

      <form id="qr-scanner" class="prompt" hidden>
        <h2><label for="qr-text">QR code in front of the camera</label></h2>
        <input id="qr-text" type="text" placeholder="Paste the code's text" autocomplete="off" required />
        <button class="primary">Scan</button>
      </form>

      <section id="share-sheet" class="prompt" hidden>
        <h2>Share sheet</h2>
        <p id="shared-text"></p>
        <div class="row">
          <button id="copy-text" class="primary">Copy</button>
          <button id="dismiss-text">Dismiss</button>
        </div>
      </section>

      <form id="microphone">
        <h2>Microphone: <span id="microphone-state"></span></h2>
        <p id="spoken-text"></p>
        <fieldset>
          <input
            id="heard-text"
            type="text"
            aria-label="What the microphone hears"
            placeholder="Type what it hears, then Enter"
            autocomplete="off"
            required
          />
          <select id="heard-phrase" aria-label="Phrase to say">
            <option value="">Or pick a phrase</option>
          </select>
        </fieldset>
      </form>

      <section>
        <h2>Data</h2>
        <button id="load-samples" class="primary">Load sample workspace</button>
        <button id="reset-device">Reset device</button>
        <div id="device-links" class="row"></div>
      </section>

      <section>
        <h2>Conditions</h2>
        <label class="switch">Offline <input type="checkbox" role="switch" name="isOffline" /></label>
        <label class="switch">Disk full <input type="checkbox" role="switch" name="isDiskFull" /></label>
        <label class="switch">Phone call <input type="checkbox" role="switch" name="isOnCall" /></label>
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

      <section id="microphone-permission">
        <h2 id="microphone-title">Microphone permission</h2>
        <div class="segments" role="radiogroup" aria-labelledby="microphone-title">
          <label><input type="radio" name="microphonePermission" value="granted" />Allow</label>
          <label><input type="radio" name="microphonePermission" value="undetermined" />Ask</label>
          <label><input type="radio" name="microphonePermission" value="blocked" />Deny</label>
        </div>
      </section>

      <section>
        <h2 id="recognition-title">Speech recognition</h2>
        <div class="segments" role="radiogroup" aria-labelledby="recognition-title">
          <label><input type="radio" name="recognitionSupport" value="on_device" />Device</label>
          <label><input type="radio" name="recognitionSupport" value="downloadable" />Android</label>
          <label><input type="radio" name="recognitionSupport" value="online" />Online</label>
          <label><input type="radio" name="recognitionSupport" value="none" />None</label>
        </div>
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

      <section>
        <h2 id="text-size-title">Text size</h2>
        <div class="segments" role="radiogroup" aria-labelledby="text-size-title">
          <label><input type="radio" name="textSize" value="100" />100%</label>
          <label><input type="radio" name="textSize" value="130" />130%</label>
          <label><input type="radio" name="textSize" value="200" />200%</label>
        </div>
      </section>
    </aside>
  </body>
</html>
