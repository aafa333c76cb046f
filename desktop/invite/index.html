<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="theme-color" content="#0F3F8C" />
    <meta name="referrer" content="no-referrer" />
    <meta name="robots" content="noindex" />
    <link rel="icon" href="/icon.svg" />
    <link rel="stylesheet" href="./invite.css" />
    <title data-text="pageTitle">Your Porchlight invite</title>
  </head>
  <body>
    <header>
      <img src="/icon.svg" alt="" width="112" height="112" />
      <h1 data-text="heading"></h1>
      <p data-text="tagline"></p>
    </header>
    <main>
      <section id="open" hidden>
        <h2 data-text="installedTitle"></h2>
        <a id="open-link" class="button primary" data-text="openApp"></a>
        <figure>
          <img id="open-code" data-alt="codeLabel" alt="" width="220" height="220" />
          <figcaption data-text="codeCaption"></figcaption>
        </figure>
      </section>
      <section id="incomplete" class="warning" hidden>
        <h2 data-text="incompleteTitle"></h2>
        <p data-text="incompleteMessage"></p>
      </section>
      <section>
        <h2 data-text="notInstalledTitle"></h2>
        <ol>
          <li data-text="installStep"></li>
          <li data-text="identityStep"></li>
          <li data-text="reopenStep"></li>
        </ol>
        <a id="android" class="button" hidden data-text="downloadAndroid"></a>
        <a id="ios" class="button" hidden data-text="downloadIos"></a>
      </section>
      <p id="paste-hint" class="note" hidden data-text="pasteHint"></p>
    </main>
    <script type="module" src="./main.ts"></script>
  </body>
</html>
