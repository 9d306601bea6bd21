<!DOCTYPE html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <title>%WEB_TITLE%</title>
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" media="(prefers-color-scheme: light)" content="#FBF7F0" />
    <meta name="theme-color" media="(prefers-color-scheme: dark)" content="#191612" />
    <link rel="manifest" href="/app/manifest.json" />
    <link rel="apple-touch-icon" href="/app/icon-192.png" />
    <style>
      html {
        --paper: #fbf7f0;
        --ink: #26211c;
        background: var(--paper);
      }
      @media (prefers-color-scheme: dark) {
        html {
          --paper: #191612;
          --ink: #f4eee4;
        }
      }
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      input {
        text-overflow: ellipsis;
      }
      /* Two tones show on any ground. Drawn inside, so that no card or list clips it. */
      :focus-visible:not(input, textarea) {
        outline: 2px solid var(--ink);
        outline-offset: -2px;
        box-shadow: inset 0 0 0 4px var(--paper);
      }
    </style>
  </head>
  <body>
    <noscript>
      <p>Puzzle Swap needs JavaScript.</p>
      <p lang="fr">Puzzle Swap a besoin de JavaScript.</p>
    </noscript>
    <div id="root"></div>
  </body>
</html>
