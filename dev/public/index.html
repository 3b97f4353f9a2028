<!doctype html>
<html lang="zh-CN">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="data:," />
    <title>家仓</title>
    <style>
      html,
      body {
        height: 100%;
        margin: 0;
        overflow: hidden;
      }
      #root {
        display: flex;
        position: relative;
        width: 100%;
        height: 100%;
        overflow: clip;
      }
      /* A browser would scroll this container to a field that gets focus while its sheet opens. */
      [aria-modal] > div {
        overflow: clip !important;
      }
      input,
      textarea {
        outline: none;
        resize: none;
      }
      /* react-native-web ignores thumbColor while a switch is on. */
      div:has(+ input[role="switch"]) {
        background: white !important;
      }
      @media (min-width: 900px), (min-width: 600px) and (min-height: 600px) {
        body {
          display: grid;
          place-items: center;
          background: #393836;
        }
        #root {
          width: 390px;
          height: min(844px, 100vh - 32px);
          border-radius: 24px;
        }
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <script>
      // react-native-web reads the window's size here; on a desktop it must be the phone frame's.
      const phoneFrame = document.getElementById("root");
      Object.defineProperties(window.visualViewport, {
        width: { get: () => phoneFrame.clientWidth },
        height: { get: () => phoneFrame.clientHeight },
      });
    </script>
  </body>
</html>
