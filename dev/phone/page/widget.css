.handset .widget {
  display: grid;
  flex: none;
  grid-template: 100% / 100%;
  height: 354px;
  padding: 16px;
  border-radius: 26px;
  background: linear-gradient(150deg, var(--glow), var(--ground) 75%);
  box-shadow: 0 12px 32px rgb(0 0 0 / 35%);
  color: var(--text);

  .pair:not([hidden]) {
    display: grid;
    grid-template: auto minmax(0, 1fr) / repeat(2, minmax(0, 1fr));
    gap: 10px 12px;
    animation: phone-arrive 250ms ease-out;
  }
  header {
    display: flex;
    grid-column: span 2;
    align-items: start;
    justify-content: space-between;
    b {
      color: var(--accent);
      font-size: 22px;
      line-height: 1.1;
    }
  }
  small {
    font-size: 12px;
  }
  .steps {
    display: flex;
    gap: 3px;
    margin: 6px 0 2px;
    i {
      width: 14px;
      height: 4px;
      border-radius: 2px;
      background: var(--track);
    }
    [data-reached='true'] {
      background: var(--accent);
    }
  }
  .unplayed {
    width: 132px;
    max-width: 100%;
    height: 44px;
    padding: 0 6px;
    border-radius: 12px;
    background: var(--track);
    font-size: 13px;
    line-height: 1.2;
    small {
      display: block;
      overflow: hidden;
      font-size: 11px;
      text-overflow: ellipsis;
      white-space: nowrap;
    }
  }
  .side {
    display: grid;
    grid-template: minmax(0, 1fr) 2.4em / 100%;
    gap: 5px;
    font:
      14px/1.2 Outfit-SemiBold,
      sans-serif;
    img {
      width: 100%;
      height: 100%;
      object-fit: contain;
      object-position: bottom;
    }
    i {
      background: var(--track);
    }
    span {
      display: -webkit-box;
      overflow: hidden;
      -webkit-box-orient: vertical;
      -webkit-line-clamp: 2;
      text-wrap: balance;
    }
  }
  .closing {
    display: grid;
    gap: 4px;
    place-content: center;
    justify-items: center;
    b {
      font-size: 22px;
    }
    small {
      font-size: 14px;
    }
    span {
      margin-top: 12px;
      padding: 11px 24px;
      border-radius: 22px;
      background: var(--accent);
      color: var(--onAccent);
      font-family: Outfit-SemiBold, sans-serif;
    }
  }

  &.medium {
    height: 160px;
    padding: 12px 14px;
    .pair:not([hidden]) {
      grid-template: 100% / 104px repeat(2, minmax(0, 1fr));
      gap: 8px;
    }
    header {
      flex-direction: column;
      grid-column: auto;
    }
    b {
      font-size: 17px;
    }
    .side {
      font-size: 11px;
    }
  }
}
