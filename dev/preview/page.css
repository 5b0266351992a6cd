:root {
  color-scheme: light dark;
  --page: light-dark(#e3e9ee, #080e15);
  --surface: light-dark(#ffffff, #131d28);
  --control: light-dark(#e8eef2, #20303f);
  --border: light-dark(#d3dce4, #273644);
  --text: light-dark(#0e1721, #f2f6f9);
  --text-muted: light-dark(#526273, #96a6b7);
  --accent: light-dark(#0f6e48, #9ef0c4);
  --on-accent: light-dark(#ffffff, #0b1a14);
}
* {
  box-sizing: border-box;
}
body {
  display: flex;
  flex-wrap: wrap;
  align-items: flex-start;
  justify-content: center;
  gap: 24px 40px;
  margin: 0;
  padding: 16px 24px;
  background: var(--page);
  color: var(--text);
  font:
    13px/18px Inter-Regular,
    sans-serif;
}

.phone-frame {
  flex: none;
  padding: 10px;
  border-radius: 58px;
  background: #020407;
  box-shadow:
    0 0 0 2px light-dark(#8793a0, #33424f),
    0 24px 60px rgb(0 0 0 / 30%);
}
.phone-frame iframe {
  display: block;
  width: 390px;
  height: 844px;
  border: 0;
  border-radius: 48px;
}

#panel {
  flex: 1 1 320px;
  max-width: 720px;
}
#panel header {
  display: flex;
  align-items: center;
  gap: 12px;
  margin: 12px 0 20px;
}
#panel header img {
  width: 44px;
  padding: 7px;
  border-radius: 12px;
  background: #0e1721;
}
h1 {
  margin: 0;
  font: 20px/26px Inter-Bold;
  letter-spacing: -0.3px;
}
h2 {
  margin: 0;
  color: var(--text-muted);
  font: 12px/16px Inter-SemiBold;
  letter-spacing: 0.6px;
  text-transform: uppercase;
}
p {
  margin: 0;
  color: var(--text-muted);
  overflow-wrap: anywhere;
}
a {
  color: var(--accent);
}

.sections {
  columns: 320px;
  column-gap: 12px;
}
section {
  display: grid;
  gap: 10px;
  margin-bottom: 12px;
  padding: 14px 16px 16px;
  break-inside: avoid;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--surface);
}
.row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
}

button,
.button,
select,
input[type='text'] {
  height: 34px;
  padding: 0 12px;
  border: 0;
  border-radius: 10px;
  background: var(--control);
  color: inherit;
  font: 13px/34px Inter-Medium;
}
button,
.button,
select {
  cursor: pointer;
}
button:hover:enabled,
.button:hover {
  filter: brightness(1.08);
  box-shadow: inset 0 0 0 1px var(--text-muted);
}
button:disabled {
  opacity: 0.45;
  cursor: default;
}
button.primary:enabled,
.button.primary {
  background: var(--accent);
  color: var(--on-accent);
}
:focus-visible,
.button:has(:focus-visible) {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}
.button {
  position: relative;
}
.button input {
  position: absolute;
  width: 1px;
  height: 1px;
  opacity: 0;
}
input[type='text'] {
  flex: 1;
  min-width: 0;
}
input[type='checkbox'] {
  margin: 0;
  accent-color: var(--accent);
}
.select {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
}
.select select {
  width: 62%;
}
output {
  min-height: 40px;
  padding: 10px 12px;
  border-radius: 10px;
  background: var(--page);
  font: 15px/20px JetBrainsMono-Medium;
  overflow-wrap: anywhere;
}
