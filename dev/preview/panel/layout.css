/* Layout of the preview page: the phone frame and the panel's columns. */

:root {
  color-scheme: light dark;
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  background: var(--screenBackground);
  color: var(--textPrimary);
  font: 14px/20px Inter-Regular;
  font-synthesis: none;
  -webkit-font-smoothing: antialiased;
}

.preview {
  display: flex;
  justify-content: center;
  align-items: start;
  gap: 40px;
  padding: 16px 32px;
}

.phone-frame {
  position: sticky;
  top: 16px;
  flex: none;
  box-sizing: content-box;
  width: 390px;
  height: clamp(640px, 100vh - 52px, 844px);
  overflow: hidden;
  border: 10px solid light-dark(#12141f, #3a3f52);
  border-radius: 56px;
  box-shadow: 0 24px 48px rgb(18 20 31 / 20%);
}

.phone-frame iframe {
  display: block;
  width: 100%;
  height: 100%;
  border: 0;
}

.lock-screen {
  position: absolute;
  inset: 0;
  display: grid;
  place-content: center;
  background: linear-gradient(160deg, #12141f, #2b3060);
  color: #fff;
  font: 16px Inter-Medium;
}

.panel {
  flex: 0 1 740px;
  min-width: 320px;
}

.panel header {
  display: flex;
  align-items: center;
  gap: 12px;
  margin: 8px 0 16px;
}

.panel header img {
  width: 32px;
  border-radius: 8px;
}

.panel h1 {
  flex: 1;
  font: 20px Inter-Bold;
}

.panel-columns {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(320px, 1fr));
  column-gap: 12px;
}
