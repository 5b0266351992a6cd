<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <title>Sixfold privacy</title>
    <style>
      body {
        max-width: 38rem;
        margin: 0 auto;
        padding: 2rem 1.25rem 4rem;
        font: 1.0625rem/1.55 system-ui, sans-serif;
        color: #101b2d;
        background: #f6f8fb;
      }
      h1 {
        line-height: 1.2;
      }
      h2 {
        margin-top: 2rem;
        font-size: 1.125rem;
        color: #08664c;
      }
      li {
        margin-bottom: 0.5rem;
      }
      @media (prefers-color-scheme: dark) {
        body {
          color: #e8eef7;
          background: #0b1422;
        }
        h2 {
          color: #7fe7c4;
        }
      }
    </style>
  </head>
  <body>
    <h1>Your privacy in Sixfold</h1>
    <p>
      Sixfold works offline and needs no account. It has no analytics and no ads. It contacts our
      server only to sync, to confirm a purchase and to check for breached passwords.
    </p>

    <h2>If you turn on sync, we keep</h2>
    <ul>
      <li>Your email address, to send you sign-in codes and account notices.</li>
      <li>
        Your vault, encrypted on your device. We never get your sync key or your master password, so
        we can’t read the vault or recover it for you.
      </li>
      <li>A fingerprint that lets us check that a device has your sync key.</li>
      <li>Your subscription’s store reference, whether it’s active and when it ends.</li>
    </ul>

    <h2>When you sign in or buy</h2>
    <p>
      To stop abuse, we count requests under scrambled forms of your email address and IP address.
      The counts expire within a day. We confirm purchases with Apple or Google, and never see your
      payment details.
    </p>

    <h2>When you check for breaches</h2>
    <p>
      Your passwords stay on your device. The app sends only the first five characters of each
      password’s hash, with nothing that names your account. We don’t record them.
    </p>

    <h2>AutoFill and your watch</h2>
    <p>
      When an Android app asks for a login or passkey, Sixfold asks that app’s website whether the
      app is theirs. If you switch on widgets and the watch, your pinned accounts reach the watch
      through Apple’s or Google’s pairing service, which may relay them encrypted.
    </p>

    <h2>Deleting your account</h2>
    <p>
      Delete your account in the app. With your sync key, your account and synced vault are deleted
      at once. Without it, we email you and delete them after 30 days, unless a device with the key
      syncs first. The items on your devices stay there.
    </p>
  </body>
</html>
