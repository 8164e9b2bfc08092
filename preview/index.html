<!DOCTYPE html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <title>Battle Odds</title>
    <link rel="icon" href="data:," />
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      #root {
        display: flex;
      }
      /* The navigator's web back button is smaller than a phone's own. */
      [aria-label$=', back'] {
        min-width: 44px;
        min-height: 44px;
        margin: 0 4px;
        justify-content: center;
      }
      /* A phone's list stops scrolling as a grip is pressed. A browser decides before that. */
      [data-testid^='grip-'] {
        touch-action: none;
      }
      /* As on a phone, the header's text stays a size that fits it. */
      h1 {
        font-size: 20px !important;
      }
      [data-testid='header-button'] * {
        font-size: 16px !important;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <script type="module" src="./main.js"></script>
  </body>
</html>
