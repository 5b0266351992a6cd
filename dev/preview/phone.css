:root {
  --inset-top: 47px;
  --inset-bottom: 34px;
  color-scheme: light dark;
}
html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}
body {
  background: light-dark(#f3f6f8, #0e1721);
  -webkit-font-smoothing: antialiased;
}
#root {
  display: flex;
  flex-direction: column;
}

/* A page cannot set env(safe-area-inset-*), so this pads the element on which react-native-safe-area-context measures it. */
body > div[style*='safe-area-inset-top'] {
  padding: var(--inset-top) 0 var(--inset-bottom) !important;
}

/* A phone's fallback font, as for Arabic, takes its weight from the font that it stands in for. */
[style*='Inter-Bold'],
[style*='Inter-SemiBold'] {
  font-weight: 700;
}

/* Phones draw neither scroll bars nor focus rings. */
* {
  scrollbar-width: none;
  outline: none;
}

.status-bar,
.home-indicator {
  position: fixed;
  z-index: 20001;
  color: white;
  pointer-events: none;
  /* Contrasts with whichever screen is below. */
  mix-blend-mode: difference;
}
/* The blend has no contrast against a sheet's grey scrim. */
body:has([role='dialog']) .status-bar {
  color: light-dark(black, white);
  mix-blend-mode: normal;
}
.status-bar {
  inset: 0 0 auto;
  height: var(--inset-top);
  box-sizing: border-box;
  padding: 4px 26px 0 38px;
  display: flex;
  align-items: center;
  justify-content: space-between;
  font: 16px Inter-SemiBold;
}
.home-indicator {
  inset: auto calc(50% - 67px) 8px;
  height: 5px;
  border-radius: 3px;
  background: currentColor;
}

.system-dialog,
.home-screen {
  position: fixed;
  inset: 0;
  z-index: 20000;
  display: grid;
  place-items: center;
  color: white;
}
.system-dialog {
  background: rgb(0 0 0 / 55%);
}
.system-dialog p {
  display: grid;
  gap: 8px;
  width: 220px;
  padding: 24px;
  border-radius: 22px;
  background: #2c2c2e;
  font: 14px/19px Inter-Regular;
  text-align: center;
}
.system-dialog strong {
  font: 17px/22px Inter-SemiBold;
}
.home-screen {
  background: linear-gradient(160deg, #24466b, #101a2b);
}
.home-screen button {
  padding: 14px 22px;
  border: 0;
  border-radius: 14px;
  background: rgb(255 255 255 / 16%);
  color: inherit;
  font: 15px Inter-SemiBold;
  cursor: pointer;
}

.camera-picture {
  position: absolute;
  inset: 0;
  display: grid;
  place-items: center;
  background: radial-gradient(circle at 50% 42%, #2b3947, #121b25 75%);
}
.camera-picture[data-torch='true'] {
  filter: brightness(1.6);
}
.camera-picture img {
  max-width: 200px;
  max-height: 200px;
  border-radius: 6px;
}
