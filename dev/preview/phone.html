<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>Óskastund preview</title>
    <link rel="icon" href="data:," />
    <style>
      body {
        display: flex;
        flex-wrap: wrap;
        gap: 40px;
        justify-content: center;
        margin: 24px;
        background: #e9e7e3;
        color: #2a2a2a;
        font: 15px system-ui;
      }
      iframe {
        width: 390px;
        height: min(844px, 100vh - 48px);
        border: 0;
        border-radius: 24px;
        background: #fff;
      }
      aside {
        width: 300px;
      }
      label {
        display: block;
        margin: 20px 0 6px;
        font-weight: 600;
      }
      input,
      select,
      button {
        padding: 8px;
        font: inherit;
      }
    </style>
  </head>
  <body>
    <iframe
      title="The app"
      src="/"
      allow="clipboard-read; clipboard-write"
    ></iframe>
    <aside>
      <h1>Simulated device</h1>
      <form data-action="scanBarcode">
        <label for="barcode">Barcode in front of the camera</label>
        <input id="barcode" name="argument" value="5702016368284" />
        <button>Scan</button>
      </form>
      <form data-action="shareText">
        <label for="shared-text">Text shared from another app</label>
        <input
          id="shared-text"
          name="argument"
          placeholder="A link from the mock shop"
        />
        <button>Share</button>
      </form>
      <form data-action="openLink">
        <label for="link">Link that opens the app</label>
        <input
          id="link"
          name="argument"
          placeholder="An invite link from the inbox"
        />
        <button>Open</button>
      </form>
      <form data-action="setCameraPermission">
        <label for="permission">Camera permission</label>
        <select id="permission" name="argument">
          <option>granted</option>
          <option>denied</option>
          <option>unavailable</option>
        </select>
        <button>Set</button>
      </form>
      <p>For airplane mode, choose Offline in the browser's developer tools.</p>
    </aside>
    <script>
      document.addEventListener('submit', event => {
        event.preventDefault();
        const { dataset, elements } = event.target;
        frames[0].simulatedDevice[dataset.action](elements.argument.value);
      });
    </script>
  </body>
</html>
