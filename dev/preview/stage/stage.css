.stage {
  flex: 1;
  display: flex;
  gap: 28px;
  align-items: center;
  justify-content: safe center;
  padding: 0 20px;
  overflow: auto;
  background: #02040a;
  color: #c5cfe8;
  font:
    14px/1.4 Barlow_500Medium,
    sans-serif;
}
.stage > * {
  flex: none;
  height: min(844px, 100vh - 32px);
}
.stage .phone {
  position: relative;
}

.stage iframe {
  display: block;
  width: 390px;
  height: 100%;
  border: 0;
}

/* Paints over the corners, because clipping the iframe unclips the tab bar's blur in Chromium. */
.stage .phone::after {
  content: "";
  position: absolute;
  inset: 0;
  border: 1px solid #2b3a60;
  border-radius: 32px;
  box-shadow: 0 0 0 14px #02040a;
  pointer-events: none;
}
.stage aside {
  width: 310px;
  overflow: auto;
}
.stage h1,
.stage h2 {
  margin: 22px 0 8px;
  color: #f4f7ff;
  font:
    15px Barlow_700Bold,
    sans-serif;
}
.stage h1 {
  margin-bottom: 12px;
  font-size: 19px;
}
.stage nav {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}
.stage a,
.stage button,
.stage select,
.stage blockquote {
  padding: 10px 12px;
  border: 1px solid #2b3a60;
  border-radius: 12px;
  background: #111a30;
  color: #f4f7ff;
  font: inherit;
}
.stage a {
  flex: auto;
  text-align: center;
  text-decoration: none;
}
.stage select {
  width: 100%;
}
.stage p {
  margin: 4px 0;
}
.stage .pair {
  display: flex;
  justify-content: space-between;
}
.stage code {
  color: #22ddf5;
  user-select: all;
}
.stage blockquote {
  margin: 0 0 8px;
  overflow-wrap: anywhere;
}

.stage button {
  width: 100%;
  margin-top: 8px;
  cursor: pointer;
}
.stage small {
  display: block;
  color: #93a0c0;
}
