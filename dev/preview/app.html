<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>Rollsift</title>
    <link rel="stylesheet" href="/fonts.css" vite-ignore />
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        overflow: hidden;
        background: #121212;
      }
      #root {
        display: flex;
      }
      * {
        scrollbar-width: none;
      }
      input:focus {
        outline: none;
      }
      /* A desktop browser has no safe area, so the element that measures it gets the frame's insets. */
      body > [style*='safe-area-inset'] {
        padding: var(--top-inset) 0 var(--bottom-inset) !important;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <script type="module" src="./app/main.js"></script>
  </body>
</html>
