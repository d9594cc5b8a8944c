* {
  box-sizing: border-box;
  margin: 0;
}
html,
body {
  height: 100%;
  overflow: hidden;
}
body {
  background: var(--background);
  color: var(--text);
  font-family: system-ui, sans-serif;
  -webkit-text-size-adjust: none;
}
#scroller {
  height: 100%;
  overflow: auto;
  overflow-anchor: none;
  touch-action: pan-x pan-y;
  outline: none;
}
#content {
  display: flex;
  flex-direction: column;
  width: calc(100% * var(--zoom, 1));
  min-height: 100%;
  padding-bottom: 76px;
}
#content img {
  width: 100%;
  margin: auto;
}
#content pre {
  padding: 1em;
  font:
    calc(15px * var(--zoom, 1)) / 1.5 system-ui,
    sans-serif;
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}
.page {
  position: relative;
  flex: none;
  margin: 3% 3% 0;
  background: #fff;
  box-shadow: 0 1px 4px #0003;
}
.page canvas {
  position: absolute;
  width: 100%;
  height: 100%;
}
.screen-reader-text {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
}
#zoom-controls {
  position: fixed;
  right: 16px;
  bottom: 16px;
  display: flex;
  overflow: hidden;
  border-radius: 22px;
  background: #2c2c2ee6;
}
#zoom-controls button {
  width: 48px;
  height: 44px;
  border: 0;
  background: none;
  color: #fff;
  font-size: 22px;
  touch-action: manipulation;
}
#zoom-controls button:active {
  background: #fff3;
}
