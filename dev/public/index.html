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
        color: #111827;
      }
      @media (prefers-color-scheme: dark) {
        html {
          background: #23252e;
          color: #f5f6fa;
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
      /* A phone's scroll bars take no width. */
      * {
        scrollbar-width: none;
      }
      @media (min-width: 600px) {
        html {
          display: flex;
          /* Otherwise the body's overflow applies to the viewport, and its corners are not clipped. */
          overflow: clip;
        }
        body {
          width: 100%;
          height: min(100% - 32px, 900px);
          margin: auto;
          border-radius: 32px;
          box-shadow:
            0 0 0 6px #14161c,
            0 0 0 7px #5b6472,
            0 24px 64px rgb(17 24 39 / 30%);
        }
      }
      /* The guide is generated content, because the body clips every element to the phone. */
      @media (min-width: 1180px) {
        html::before,
        html::after {
          position: fixed;
          right: calc(50% + 275px);
          width: 290px;
          white-space: pre-line;
        }
        html::before {
          content: 'Jobsite Timesheet';
          bottom: calc(50% + 96px);
          font:
            30px / 37px Inter_700Bold,
            sans-serif;
          letter-spacing: -0.8px;
        }
        html::after {
          content: 'This is the app in a simulated phone.\A\A Add a jobsite, then press Dev at the top to arrive, move the clock forward and leave.\A\A Dev also loads sample data and turns on Pro.';
          top: calc(50% - 84px);
          font:
            16px / 22px Inter_400Regular,
            sans-serif;
          opacity: 0.75;
        }
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
