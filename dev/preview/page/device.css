.device {
  --status-bar-height: 28px;

  display: flex;
  flex: none;
  gap: 12px;
  height: clamp(612px, 100%, 784px);
  scroll-margin: 16px;
}

.phone-frame {
  position: relative;
  width: 376px;
  padding-top: var(--status-bar-height);
  overflow: hidden;
  border: 8px solid light-dark(#11161f, #39445a);
  border-radius: 36px;
  background: var(--navy);
  box-shadow: 0 8px 20px rgb(10 26 54 / 22%);

  iframe {
    display: block;
    width: 100%;
    height: 100%;
    border: 0;
  }
}

.desktop-frame {
  width: min(1040px, 100vw - 32px);
  height: 100%;
  min-height: 612px;
  border: 8px solid light-dark(#11161f, #39445a);
  border-radius: 16px;
}

.status-bar {
  position: absolute;
  inset: 0 0 auto;
  display: flex;
  align-items: center;
  gap: 6px;
  height: var(--status-bar-height);
  padding: 4px 20px 0;
  color: white;
  font: 14px AtkinsonHyperlegibleNext-Bold;

  time {
    flex: 1;
  }
}

.home-screen {
  position: absolute;
  inset: 0;
  display: grid;
  place-items: center;
  background: linear-gradient(170deg, var(--navy), #3b3f78 65%, #b9715a);

  button {
    flex-direction: column;
    height: auto;
    background: none;
    color: white;

    &::before {
      content: '';
      width: 72px;
      height: 72px;
      border-radius: 18px;
      background: #0f3f8c url('../logo.svg');
    }
  }
}

.share-sheet {
  position: absolute;
  inset: auto 0 0;
  display: grid;
  padding: 20px;
  border-radius: 24px 24px 0 0;
  background: var(--surface);
  box-shadow: 0 0 0 800px rgb(6 12 24 / 50%);

  p {
    max-height: 240px;
    overflow-y: auto;
    overflow-wrap: anywhere;
    white-space: pre-wrap;
  }
}

.device-controls {
  display: grid;
  align-self: center;
  gap: 10px;
  width: 216px;
  max-height: 100%;
  padding: 12px;
  overflow-y: auto;
  border: 1px solid var(--outline);
  border-radius: 16px;
  background: var(--surface);
  font-size: 14px;

  header {
    display: flex;
    align-items: center;
    justify-content: space-between;
  }

  button,
  select {
    height: 30px;
    padding: 0 6px;
  }

  fieldset {
    margin: 0;
    padding: 0;
    border: 0;
  }

  legend {
    padding: 0 0 3px;
    color: var(--text-muted);
  }

  details {
    margin-top: 6px;
    color: var(--text-muted);
  }

  summary {
    cursor: pointer;
  }

  code {
    display: block;
    margin-top: 4px;
    user-select: all;
  }
}

.segmented-control {
  display: flex;
  border-radius: 10px;
  background: var(--surface-tint);

  button {
    flex: 1;

    &[aria-pressed='true'] {
      background: var(--primary);
      color: var(--on-primary);
    }
  }
}

.link-controls {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 6px;
  padding-bottom: 6px;
  border-bottom: 1px solid var(--outline);
  color: var(--text-muted);

  label,
  output {
    display: grid;
    grid-column: span 2;
    gap: 3px;
  }
}

@media (width < 900px) {
  /* An unselected phone keeps its layout, so that its QR code can still be read. */
  .device[data-selected='false'] {
    position: fixed;
    visibility: hidden;
  }
}

@media (width < 640px) {
  .device {
    flex-direction: column;
    width: min(376px, 100%);
    height: auto;
  }

  .phone-frame {
    width: 100%;
    height: 680px;
  }

  .device-controls {
    width: 100%;
  }
}
