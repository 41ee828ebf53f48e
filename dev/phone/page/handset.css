.handset {
  --glass: rgb(44 48 54 / 88%);
  position: relative;
  display: flex;
  flex: 0 1 384px;
  flex-direction: column;
  gap: 22px;
  min-width: 0;
  height: 780px;
  padding: 60px 14px 14px;
  overflow: hidden;
  border: 9px solid #000;
  border-radius: 56px;
  background:
    radial-gradient(90% 45% at 100% 100%, #b8623f, transparent),
    radial-gradient(110% 55% at 0 70%, #5a3b86, transparent), linear-gradient(#101b3a, #1d2447);
  box-shadow:
    0 0 0 2px #3b3f38,
    0 30px 80px #000;

  &::before {
    content: '';
    position: absolute;
    top: 11px;
    left: calc(50% - 54px);
    z-index: 2;
    width: 108px;
    height: 30px;
    border-radius: 15px;
    background: #000;
  }
  .clock {
    z-index: 2;
    display: grid;
    font-size: 17px;
    text-align: center;
    pointer-events: none;
    b {
      font-size: 76px;
      line-height: 1;
    }
  }
  .dock {
    display: flex;
    gap: 14px;
    align-items: center;
    margin-top: auto;
    padding: 14px;
    border-radius: 32px;
    background: rgb(0 0 0 / 34%);
  }
  .app-icon {
    flex: none;
    padding: 7px;
    border-radius: 24%;
    background: linear-gradient(140deg, #38452a, #0c0f09);
  }
  .scrim {
    position: absolute;
    inset: 0;
    background: rgb(8 10 24 / 55%);
    backdrop-filter: blur(22px);
    scale: 1;
  }
  .notice {
    position: absolute;
    inset: 182px 14px auto;
    display: grid;
    gap: 8px;
    animation: phone-arrive 300ms ease-out;
  }
  .banner {
    display: flex;
    gap: 12px;
    align-items: center;
    padding: 14px;
    border-radius: 22px;
    background: var(--glass);
    text-align: left;
    b {
      display: block;
    }
  }
  .hint {
    min-height: 44px;
    font-size: 13px;
  }
  .menu {
    display: grid;
    overflow: hidden;
    border-radius: 16px;
    background: var(--glass);
    animation: phone-arrive 200ms ease-out;
    button {
      display: grid;
      align-content: center;
      min-height: 48px;
      padding: 8px 16px;
      text-align: left;
    }
    button + button {
      border-top: 1px solid var(--line);
    }
    button:hover {
      background: var(--panel);
    }
  }
  .icon-menu {
    position: absolute;
    bottom: 112px;
    left: 20px;
    width: 250px;
  }
}
@media (prefers-reduced-motion: no-preference) {
  @keyframes phone-arrive {
    from {
      opacity: 0;
      translate: 0 -12px;
    }
  }
}
