@font-face {
  font-family: PlusJakartaSans-Medium;
  src: url(/fonts/PlusJakartaSans-Medium.ttf);
}
@font-face {
  font-family: PlusJakartaSans-SemiBold;
  src: url(/fonts/PlusJakartaSans-SemiBold.ttf);
}
@font-face {
  font-family: PlusJakartaSans-Bold;
  src: url(/fonts/PlusJakartaSans-Bold.ttf);
}
@font-face {
  font-family: PlusJakartaSans-ExtraBold;
  src: url(/fonts/PlusJakartaSans-ExtraBold.ttf);
}
@font-face {
  font-family: MaterialDesignIcons;
  src: url(/fonts/MaterialDesignIcons.ttf);
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}
body {
  overflow: hidden;
  font-family: PlusJakartaSans-Medium, sans-serif;
}
#root {
  display: flex;
  flex-direction: column;
}

/* A phone has no permanent scroll bars and draws no focus ring inside a text field. */
* {
  scrollbar-width: none;
}
#root :is(input, textarea):not([type='checkbox']) {
  outline: none;
}

#splash {
  position: fixed;
  inset: 0;
  z-index: 1;
  display: grid;
  place-items: center;
  background: #f8fafc;
}
#splash img {
  width: 96px;
}
@media (prefers-color-scheme: dark) {
  #splash {
    background: #0c111d;
  }
}

.sign-in-code-badge {
  position: fixed;
  top: 8px;
  left: 50%;
  translate: -50%;
  padding: 7px 16px;
  border-radius: 999px;
  background: #000;
  color: #fff;
  font: 14px/18px PlusJakartaSans-Bold;
}

.system-banner {
  position: fixed;
  inset: 8px 8px auto;
  z-index: 10000;
  display: grid;
  gap: 2px;
  padding: 12px 16px;
  border: 0;
  border-radius: 20px;
  background: #1e293b;
  color: #fff;
  box-shadow: 0 8px 24px #0005;
  font: 14px/19px PlusJakartaSans-Medium;
  text-align: left;
  overflow-wrap: anywhere;
  cursor: pointer;
}
.system-banner strong {
  font: 14px/19px PlusJakartaSans-Bold;
}

.scanner-camera {
  position: absolute;
  inset: 0;
  background: radial-gradient(circle at 50% 45%, #475569, #0f172a);
}
.scanner-form {
  position: fixed;
  top: 49%;
  left: 50%;
  translate: -50% -50%;
  display: grid;
  gap: 8px;
  width: 190px;
}
.scanner-form > * {
  min-width: 0;
  padding: 12px;
  border: 0;
  border-radius: 12px;
  font: 13px PlusJakartaSans-Bold;
  text-align: center;
}
.scanner-form button {
  background: #0f172a;
  color: #fff;
  cursor: pointer;
}
