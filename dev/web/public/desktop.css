.desktop {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 48px;
  height: 100%;
  background: #dde3ed;
  color: #0f172a;
}

.phone {
  position: relative;
  flex: none;
  width: 390px;
  height: min(844px, 100vh - 44px);
  overflow: hidden;
  border: 10px solid #0f172a;
  border-radius: 54px;
  box-shadow: 0 24px 60px #0f172a40;
}
.phone iframe {
  width: 100%;
  height: 100%;
  border: 0;
}

/* White in difference mode stays readable on the light and on the dark theme. */
.status-bar,
.home-indicator {
  position: absolute;
  mix-blend-mode: difference;
  pointer-events: none;
}
.status-bar {
  inset: 15px 30px auto 36px;
  display: flex;
  justify-content: space-between;
  color: #fff;
  font: 15px PlusJakartaSans-Bold;
}
.status-bar span {
  display: flex;
  gap: 4px;
}
.home-indicator {
  inset: auto 128px 8px;
  height: 5px;
  border-radius: 3px;
  background: #fff;
}

.panel {
  width: 340px;
  max-height: 100vh;
  overflow-y: auto;
  font-size: 13px;
  line-height: 18px;
}
.panel h1 {
  display: flex;
  align-items: center;
  gap: 12px;
  font: 22px PlusJakartaSans-ExtraBold;
}
.panel h1 img {
  width: 36px;
}
.panel h2 {
  margin: 20px 0 8px;
  color: #475569;
  font: 12px PlusJakartaSans-ExtraBold;
  letter-spacing: 1px;
  text-transform: uppercase;
}
.panel ul {
  margin: 0;
  padding: 0;
  border-radius: 16px;
  background: #fff;
}
.panel :is(li, label) {
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
}
.panel li {
  min-height: 28px;
  padding: 10px 16px;
  color: #475569;
}
.panel li + li {
  border-top: 1px solid #e2e8f0;
}
.panel :is(strong, a) {
  display: block;
  color: #0f172a;
  font: 14px/19px PlusJakartaSans-Bold;
}
.panel output {
  color: #0f172a;
  font: 22px PlusJakartaSans-ExtraBold;
  letter-spacing: 4px;
}
.panel input {
  width: 18px;
  height: 18px;
  accent-color: #d91a45;
}
.panel button {
  flex: none;
  padding: 6px 12px;
  border: 0;
  border-radius: 999px;
  background: #fff1f3;
  color: #be123c;
  font: 13px PlusJakartaSans-Bold;
  cursor: pointer;
}
.panel button:active {
  background: #fecdd3;
}
