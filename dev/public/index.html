<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="data:," />
    <title>Jobsite Timesheet</title>
    <style>
      html {
        height: 100%;
        background: #dcdfea;
      }
      @media (prefers-color-scheme: dark) {
        html {
          background: #23252e;
        }
      }
      /* A phone-wide column. The transform keeps fixed-position sheets inside it. */
      body {
        height: 100%;
        max-width: 430px;
        margin: 0 auto;
        overflow: clip;
        transform: translateZ(0);
      }
      #root {
        display: flex;
        height: 100%;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
