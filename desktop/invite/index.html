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
    <title>Your Porchlight invite</title>
  </head>
  <body>
    <header>
      <img src="/icon.svg" alt="" width="112" height="112" />
      <h1>You’re invited to Porchlight</h1>
      <p>Private messages and calls for family and close friends.</p>
    </header>
    <main>
      <section id="open" hidden>
        <h2>If you have the app</h2>
        <a id="open-link" class="button primary">Open in Porchlight</a>
        <figure>
          <img id="open-code" alt="Code that opens this invite" width="220" height="220" />
          <figcaption>On a computer? Scan this with your phone.</figcaption>
        </figure>
      </section>
      <section id="incomplete" class="warning" hidden>
        <h2>This link is incomplete</h2>
        <p>Copy the whole link, or ask for it again.</p>
      </section>
      <section>
        <h2>If you don’t have it yet</h2>
        <ol>
          <li>Install Porchlight on your phone. The person who invited you can help.</li>
          <li>Open it and tap Create identity. It asks for no phone number or email.</li>
          <li>Tap the invite link again. It works once, for 72 hours.</li>
        </ol>
        <a id="android" class="button" hidden>Get it for Android</a>
        <a id="ios" class="button" hidden>Get it for iPhone</a>
      </section>
      <p class="note">
        If nothing opens, copy the link. In Porchlight, tap I have an invite and paste it.
      </p>
    </main>
    <script type="module" src="./main.ts"></script>
  </body>
</html>
