:root {
  color-scheme: light dark;
  --background: light-dark(#e9edf4, #0a0e15);
  --surface: light-dark(#ffffff, #1a2230);
  --surface-tint: light-dark(#e6eefa, #1b2b47);
  --primary: light-dark(#0f3f8c, #a6c6ff);
  --on-primary: light-dark(#ffffff, #0a1a36);
  --text: light-dark(#171b24, #eef1f6);
  --text-muted: light-dark(#474d59, #b8c1d0);
  --outline: light-dark(#d3d9e4, #2f3a4d);
  --navy: #0a1a36;
  --accent: #ffc24b;
}

* {
  box-sizing: border-box;
}

body {
  background: var(--background);
  color: var(--text);
  font: 15px/1.35 AtkinsonHyperlegibleNext-Regular;
}

h1,
h2,
h3 {
  margin: 0;
  font: 20px AtkinsonHyperlegibleNext-Bold;
}

button,
select {
  height: 36px;
  padding: 0 14px;
  border: 0;
  border-radius: 10px;
  background: var(--surface-tint);
  color: var(--primary);
  font: 1em AtkinsonHyperlegibleNext-SemiBold;
  white-space: nowrap;
  cursor: pointer;
}

button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: 6px;

  &:hover {
    opacity: 0.85;
  }
}

.page-header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
  padding: 8px 20px;
  background: var(--navy);
  color: white;

  h1 {
    padding-left: 50px;
    background: url('../logo.svg') left / 44px no-repeat;
    line-height: 44px;

    span {
      color: #c5d2e8;
      font-family: AtkinsonHyperlegibleNext-Regular;
    }
  }

  nav {
    display: flex;
    flex: 1;
    justify-content: safe center;
    gap: 6px;
    overflow-x: auto;

    button {
      border-radius: 18px;
    }
  }

  button {
    background: rgb(255 255 255 / 12%);
    color: white;

    &[aria-pressed='true'] {
      background: white;
      color: var(--navy);
    }

    &.accent {
      background: var(--accent);
      color: var(--navy);
    }
  }
}

main {
  display: flex;
  flex: 1;
  align-items: safe center;
  justify-content: safe center;
  gap: 32px;
  padding: 16px;
  overflow: auto;
}

.page-notice {
  display: grid;
  justify-items: center;
  gap: 12px;
  max-width: 420px;
  padding: 32px;
  border-radius: 20px;
  background: var(--surface);
  font-size: 17px;
  text-align: center;

  p {
    margin: 0;
    color: var(--text-muted);
  }

  progress {
    width: 100%;
    accent-color: var(--primary);
  }
}

@media (width < 900px) {
  .page-header {
    h1 {
      flex: 1;
      white-space: nowrap;
    }

    nav {
      flex-basis: 100%;
      order: 1;
    }

    button[aria-current='true'] {
      background: var(--accent);
    }
  }
}

@media (width < 520px) {
  .page-header h1 {
    font-size: 0;
  }
}
