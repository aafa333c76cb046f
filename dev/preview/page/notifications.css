.notifications {
  position: absolute;
  inset: calc(var(--status-bar-height) + 12px) 10px auto;
  display: grid;
  gap: 6px;

  .notification {
    display: grid;
    grid-template-columns: 1fr;
    gap: 2px;
    height: auto;
    padding: 14px 14px 14px 62px;
    border-radius: 22px;
    background:
      url('../logo.svg') no-repeat 14px 16px / 36px,
      radial-gradient(circle at 32px 34px, #0f3f8c 18px, var(--surface) 19px);
    color: inherit;
    font: 16px AtkinsonHyperlegibleNext-Regular;
    overflow-wrap: anywhere;
    text-align: start;
    white-space: pre-line;
  }

  strong {
    font: 17px AtkinsonHyperlegibleNext-Bold;
  }

  .call-actions {
    display: flex;
    gap: 8px;
    margin-top: 10px;

    button {
      flex: 1;
      height: 44px;
      border-radius: 22px;
      background: #ad1a1a;
      color: white;

      &:last-child {
        background: #11632f;
      }
    }
  }
}
