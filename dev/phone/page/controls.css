/* The app's page loads these sheets too, so every rule sits under a class that only /phone has. */
.phone-page {
  --line: rgb(255 255 255 / 14%);
  --panel: rgb(255 255 255 / 6%);
  --accent: #b1d18a;
  --onAccent: #1f3701;
  --muted: #c5c8ba;
  display: flex;
  flex: 1;
  flex-wrap: wrap;
  gap: 24px 56px;
  align-items: center;
  justify-content: center;
  padding: 20px 12px;
  overflow: auto;
  background: radial-gradient(70% 60% at 20% 0, #2b3820, transparent) #0c0f09;
  color: #f1f2ea;
  color-scheme: dark;
  font:
    15px/1.35 Outfit-Regular,
    sans-serif;
}
:where(.phone-page) {
  * {
    box-sizing: border-box;
  }
  h1,
  h2,
  b {
    margin: 0;
    font-family: Outfit-SemiBold, sans-serif;
    font-weight: normal;
  }
  p,
  small {
    margin: 0;
    color: var(--muted);
  }
  button {
    padding: 0;
    border: 0;
    background: none;
    color: inherit;
    font: inherit;
    cursor: pointer;
    user-select: none;
    transition: scale 150ms;
  }
  button:active {
    scale: 0.97;
  }
  button:disabled {
    opacity: 0.45;
    pointer-events: none;
  }
}
.controls {
  display: grid;
  flex: 0 1 500px;
  gap: 12px;
  h1 {
    width: fit-content;
    background: linear-gradient(90deg, var(--accent), #a0d0cb) text;
    color: transparent;
    font-size: 34px;
  }
  h2 {
    margin-bottom: -8px;
    font-size: 18px;
  }
  section {
    display: grid;
    gap: 10px;
    padding: 16px;
    border: 1px solid var(--line);
    border-radius: 20px;
    background: var(--panel);
  }
  .row {
    display: flex;
    flex-wrap: wrap;
    gap: 8px;
  }
  .pill {
    display: flex;
    gap: 8px;
    align-items: center;
    min-width: 0;
    min-height: 44px;
    padding: 0 16px;
    border: 1px solid var(--line);
    border-radius: 22px;
    background: var(--panel);
    font: inherit;
    accent-color: var(--accent);
  }
  .main,
  [aria-pressed='true'] {
    border-color: var(--accent);
    background: var(--accent);
    color: var(--onAccent);
  }
}
