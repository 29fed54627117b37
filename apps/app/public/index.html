<!DOCTYPE html>
<html lang="en-AU">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content">
    <meta name="color-scheme" content="light dark">
    <title>Hospital Cafes</title>
    <link rel="preload" href="/fonts/figtree.woff2" as="font" type="font/woff2" crossorigin>
    <style>
      @font-face { font-family: Figtree; font-weight: 300 900; font-display: swap; src: url("/fonts/figtree.woff2") format("woff2"); }
      :root { --page: #faf7f2; --text: #1e2622; }
      @media (prefers-color-scheme: dark) { :root { --page: #121614; --text: #f1eee7; } }
      html, body, #root { height: 100%; margin: 0; }
      body { overflow: hidden; background: var(--page); }
      #root { display: flex; }
      :focus-visible:not(input, textarea) { outline: 2px solid var(--text); outline-offset: 2px; box-shadow: 0 0 0 2px var(--page); }
      [tabindex="-1"]:focus-visible:not(input, textarea) { outline: none; box-shadow: none; }
      #announcements { position: absolute; top: 0; width: 1px; height: 1px; overflow: hidden; clip-path: inset(50%); }
    </style>
  </head>
  <body>
    <noscript>Turn on JavaScript to order from the cafes.</noscript>
    <div id="root"></div>
    <div id="announcements" aria-live="polite"></div>
  </body>
</html>
