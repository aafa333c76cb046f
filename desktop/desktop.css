/* What React Native's styles cannot express. The colours are `accent` and `callBackground`. */

:root {
  color-scheme: light dark;
  --accent: #ffc24b;
  --navy: #0a1a36;
}

/* The ring has two colours, so that it is visible on every background. */
:focus-visible {
  border-radius: 14px;
  outline: 3px solid var(--accent);
  outline-offset: -3px;
  box-shadow: inset 0 0 0 5px var(--navy);
}

[tabindex='-1']:focus-visible {
  border-radius: 0;
  outline: none;
  box-shadow: none;
}

:is(button, [role='switch'], [role='radio']):not([aria-disabled='true']):hover {
  filter: brightness(0.93);

  @media (prefers-color-scheme: dark) {
    filter: brightness(1.15);
  }
}

.remote-input {
  position: absolute;
  inset: 0;
  box-sizing: border-box;
  width: 100%;
  height: 100%;
  border: 0;
  border-radius: 0 !important;
  background: transparent;
  color: transparent;
  cursor: pointer;
  resize: none;
  /* The picture turns pointer events off for its children. */
  pointer-events: auto !important;

  &:focus-visible {
    outline-offset: 0;
    box-shadow: none;
  }
}

.remote-cursor {
  position: absolute;
  width: 14px;
  height: 14px;
  border: 3px solid var(--navy);
  border-radius: 50%;
  background: var(--accent);
  translate: -50% -50%;
}
