<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <title>%WEB_TITLE%</title>
    <link rel="manifest" href="/manifest.json" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      html {
        background: #0f5132;
        /* Pull-to-refresh would discard an unsaved photo or form. */
        overscroll-behavior-y: none;
      }
      @media (prefers-color-scheme: dark) {
        html {
          background: #0b3521;
        }
      }
      body {
        margin: 0;
        overflow: hidden;
      }
      #root {
        display: flex;
        /* The screens apply the top and bottom insets; only a browser also runs in landscape on a phone. */
        padding-inline: env(safe-area-inset-left) env(safe-area-inset-right);
      }
      noscript {
        color: #fff;
      }
    </style>
  </head>
  <body>
    <noscript>Turn on JavaScript to use this app.</noscript>
    <div id="root"></div>
  </body>
</html>
