<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <title>Junk Market</title>
    <meta name="description" content="Sell your recyclable junk to collectors nearby." />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#E6E9E8" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#101314" media="(prefers-color-scheme: dark)" />
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="apple-touch-icon" href="/icons/maskable-192.png" />
    <style>
      @font-face {
        font-family: AtkinsonHyperlegibleMono;
        font-weight: 700;
        font-display: swap;
        src: url("/figures.woff2") format("woff2");
      }
      :root {
        --focus: #2c3592;
        background: #e6e9e8;
      }
      @media (prefers-color-scheme: dark) {
        :root {
          --focus: #b4bcff;
          background: #101314;
        }
      }
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      #root:empty {
        background: url("/icons/icon.svg") center / 96px no-repeat;
      }
      :focus-visible {
        outline: 3px solid var(--focus);
        outline-offset: 2px;
      }
      [role="tab"]:focus-visible,
      div:not([role]):focus-visible {
        outline-offset: -3px;
      }
      [data-field]:focus-within {
        outline: 3px solid var(--focus);
      }
      [data-field] > :focus-visible,
      main[tabindex]:focus-visible {
        outline: none;
      }
    </style>
  </head>
  <body>
    <noscript>Junk Market needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
