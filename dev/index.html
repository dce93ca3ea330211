<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Termpenny</title>
    <link rel="icon" href="data:," />
    <style>
      @font-face {
        font-family: Figtree-Regular;
        src: url(/src/assets/fonts/Figtree-Regular.ttf);
      }
      @font-face {
        font-family: Figtree-SemiBold;
        src: url(/src/assets/fonts/Figtree-SemiBold.ttf);
      }
      @font-face {
        font-family: Figtree-Bold;
        src: url(/src/assets/fonts/Figtree-Bold.ttf);
      }
      @font-face {
        font-family: MaterialIcons-Regular;
        src: url(/node_modules/@react-native-vector-icons/material-icons/fonts/MaterialIcons.ttf);
      }
      :root {
        color-scheme: light dark;
      }
      html,
      body {
        height: 100%;
        margin: 0;
      }
      #phone {
        display: flex;
        height: 100%;
        overflow: hidden;
      }
      #panel {
        display: none;
      }

      /* As on a phone, a screen that is out of sight keeps its size. Without one, a list draws all its rows. */
      #phone [style*='display: none'] {
        display: flex !important;
        visibility: hidden;
      }

      /* The body is the phone, and its transform keeps dialogs inside it. */
      @media (min-width: 800px) {
        html {
          display: grid;
          place-items: center;
          background: light-dark(#ece7df, #000);
        }
        body {
          width: 390px;
          height: min(844px, 96vh);
          transform: translateX(-170px);
          outline: 1px solid #8886;
        }
        #panel {
          display: block;
          position: absolute;
          top: 0;
          left: 422px;
          width: 310px;
          max-height: 100%;
          overflow: auto;
          overflow-wrap: anywhere;
          font:
            14px/1.45 Figtree-Regular,
            sans-serif;
        }
        #panel h2 {
          margin: 16px 0 6px;
          font:
            15px Figtree-Bold,
            sans-serif;
        }
        #panel label {
          display: block;
        }
        #panel button {
          margin: 0 6px 6px 0;
          padding: 6px 10px;
          font: inherit;
        }
        #panel ul {
          margin: 0;
          padding-left: 18px;
          white-space: pre-wrap;
        }
      }
    </style>
  </head>
  <body>
    <main id="phone"></main>
    <aside id="panel" aria-label="Preview controls"></aside>
    <script src="/dev/preview.bundle?platform=web&dev=true"></script>
  </body>
</html>
