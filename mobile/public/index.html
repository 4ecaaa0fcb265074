<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="dark" />
    <meta name="theme-color" content="#121212" />
    <meta name="description" content="The family’s calendar, chores, dinner and groceries" />
    <meta name="mobile-web-app-capable" content="yes" />
    <meta name="apple-mobile-web-app-title" content="Fridgeside" />
    <meta name="apple-mobile-web-app-status-bar-style" content="black" />
    <title>Fridgeside</title>
    <link rel="manifest" href="/app/manifest.webmanifest" />
    <link rel="apple-touch-icon" href="/app/apple-touch-icon.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        overscroll-behavior: none;
        background: #121212;
        color: #ecedee;
      }
      #root {
        display: flex;
      }
      /* No specificity, so that a control can draw its own ring. */
      :where(:focus-visible) {
        outline: 2px solid #ecedee;
        outline-offset: -2px;
      }
      input:focus-visible,
      textarea:focus-visible {
        outline-color: #4f9df5;
      }
      /* A switch's own input is transparent. */
      div:has(> input[role='switch']:focus-visible) {
        outline: 2px solid #ecedee;
        outline-offset: 2px;
        border-radius: 999px;
      }
      /* A screen's title takes the focus only as the starting point for Tab. */
      h1:focus-visible {
        outline: none;
      }
    </style>
  </head>
  <body>
    <noscript>Fridgeside needs JavaScript.</noscript>
    <main id="root"></main>
  </body>
</html>
