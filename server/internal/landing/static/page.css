/* The colours, type and radii are those of the app's theme. */
@font-face {
  font-family: 'Plus Jakarta Sans';
  font-weight: 200 800;
  font-display: swap;
  src: url('plus-jakarta-sans.woff2') format('woff2');
}

:root {
  --background: #f8fafc;
  --surface: #ffffff;
  --surface-inset: #f1f5f9;
  --border: #e2e8f0;
  --text-primary: #0f172a;
  --text-secondary: #475569;
  --text-tertiary: #5f6e84;
  --accent: #d91a45;
  --on-accent: #ffffff;
  --accent-tint: #fff1f3;
  --on-accent-tint: #be123c;
  --tint-left: #fef3c7;
  --tint-center: #ffe4e6;
  --tint-right: #ede9fe;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #0c111d;
    --surface: #171e2e;
    --surface-inset: #222b3f;
    --border: #2c364c;
    --text-primary: #f1f5f9;
    --text-secondary: #c3cddc;
    --text-tertiary: #97a4b9;
    --accent: #fb7185;
    --on-accent: #25060d;
    --accent-tint: #351722;
    --on-accent-tint: #fda4af;
    --tint-left: #43371b;
    --tint-center: #47222f;
    --tint-right: #302a55;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  display: grid;
  grid-template: auto 1fr auto / minmax(0, 1fr);
  gap: 12px;
  min-height: 100dvh;
  max-width: 460px;
  margin-inline: auto;
  padding: 16px 20px 4px;
  background: var(--background);
  color: var(--text-primary);
  font:
    500 0.9375rem/1.47 'Plus Jakarta Sans',
    system-ui,
    sans-serif;
  overflow-wrap: break-word;
}

header {
  display: flex;
  align-items: center;
  gap: 10px;
  font-size: 1.125rem;
  font-weight: 800;
}

main {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-content: center;
  gap: 24px;
}

h1 {
  font-size: 1.875rem;
  font-weight: 800;
  line-height: 1.2;
  letter-spacing: -0.02em;
  text-wrap: balance;
}

h2 {
  margin-bottom: 8px;
  color: var(--text-tertiary);
  font-size: 0.75rem;
  font-weight: 800;
  letter-spacing: 1px;
  text-transform: uppercase;
}

h3 {
  font-size: 1rem;
  font-weight: 700;
}

p {
  color: var(--text-secondary);
}

a:focus-visible {
  outline: 2px solid var(--text-primary);
  outline-offset: 2px;
}

.introduction {
  text-align: center;
}

.introduction p {
  margin: 8px 0 16px;
  text-wrap: balance;
}

.art {
  display: flex;
  align-items: center;
  justify-content: center;
  margin-bottom: 12px;
}

.art img {
  width: 29%;
  aspect-ratio: 1;
  padding: 2.5%;
  border-radius: 22%;
}

.art .art-center {
  z-index: 1;
  width: 37%;
  margin-inline: -1%;
  background: var(--tint-center);
  box-shadow: 0 0 0 5px var(--background);
}

.art-left {
  background: var(--tint-left);
  transform: rotate(-9deg);
}

.art-right {
  background: var(--tint-right);
  transform: rotate(9deg);
}

.button {
  display: grid;
  place-items: center;
  min-height: 44px;
  padding: 8px 10px;
  border: 1px solid var(--border);
  border-radius: 14px;
  background: var(--surface-inset);
  color: var(--text-primary);
  font-size: 0.875rem;
  font-weight: 700;
  text-decoration: none;
}

.button:hover,
.button:active {
  filter: brightness(0.93);
}

.button-primary {
  min-height: 52px;
  border-color: transparent;
  background: var(--accent);
  color: var(--on-accent);
  font-size: 1rem;
}

.introduction .desktop-hint {
  display: none;
  margin: 12px 0 0;
  color: var(--text-tertiary);
  font-size: 0.8125rem;
}

@media (hover: hover) and (pointer: fine) {
  .introduction .desktop-hint {
    display: block;
  }
}

ol {
  padding: 0;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--surface);
  list-style: none;
}

li {
  position: relative;
  padding: 12px 16px 12px 64px;
  counter-increment: step;
}

li + li {
  border-top: 1px solid var(--border);
}

li::before {
  content: counter(step);
  position: absolute;
  top: 16px;
  left: 16px;
  display: grid;
  place-items: center;
  width: 36px;
  height: 36px;
  border-radius: 12px;
  background: var(--accent-tint);
  color: var(--on-accent-tint);
  font-size: 16px;
  font-weight: 800;
}

li p {
  font-size: 0.875rem;
}

.stores {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  margin: 10px 0 4px;
}

.stores .button {
  flex: 1 0 6rem;
}

footer {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
}

footer a {
  padding: 13px 12px;
  color: var(--text-tertiary);
  font-size: 0.8125rem;
}

@media (min-width: 860px) {
  body {
    max-width: 960px;
    padding-top: 32px;
  }

  main {
    grid-template-columns: 1fr 1fr;
    align-items: center;
    gap: 72px;
  }

  h1 {
    margin-top: 24px;
    font-size: 2.5rem;
  }

  li {
    padding-block: 20px;
  }

  li::before {
    top: 24px;
  }
}
