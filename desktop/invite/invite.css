@import '@/platform/browser/page.css';

/* The page loads no framework, so that it opens on a weak link. The colours are src/theme's. */
:root {
  color-scheme: light dark;
  --background: #faf7f2;
  --surface: #ffffff;
  --header: #0f3f8c;
  --primary: #0f3f8c;
  --accent: #ffc24b;
  --on-accent: #2b1d00;
  --accent-tint: #fff1d0;
  --text: #171b24;
  --text-muted: #474d59;
  --outline: #d9d4ca;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #0e131c;
    --surface: #1a2230;
    --header: #132850;
    --primary: #a6c6ff;
    --accent-tint: #33280e;
    --text: #eef1f6;
    --text-muted: #b8c1d0;
    --outline: #2f3a4d;
  }
}

* {
  margin: 0;
}

[hidden] {
  display: none !important;
}

html {
  background: var(--background);
}

body {
  container-type: inline-size;
  color: var(--text);
  font:
    1.125rem/1.4 AtkinsonHyperlegibleNext-Regular,
    sans-serif;
  overflow-wrap: anywhere;
}

h1,
h2,
.button,
li::before {
  font-family: AtkinsonHyperlegibleNext-Bold, sans-serif;
  font-weight: normal;
}

/* Headings grow less than body text, so that a word fits a narrow line. */
h1 {
  margin-bottom: 8px;
  font-size: min(1.75rem, 40px);
  line-height: 1.2;
}

h2 {
  font-size: min(1.375rem, 36px);
  line-height: 1.25;
}

header {
  padding: 16px 16px 24px;
  border-radius: 0 0 28px 28px;
  background: var(--header);
  color: white;
  text-wrap: balance;
  text-align: center;
}

main,
section {
  display: grid;
  gap: 12px;
  padding: 16px;
}

main {
  max-width: 528px;
  margin: auto;
}

section {
  align-content: start;
  border: 1px solid var(--outline);
  border-radius: 16px;
  background: var(--surface);
}

ol {
  display: grid;
  gap: 12px;
  padding: 0;
  counter-reset: step;
}

li {
  display: flex;
  align-items: baseline;
  gap: 4px 12px;
}

li::before {
  flex: none;
  width: 36px;
  border-radius: 50%;
  background: var(--accent);
  color: var(--on-accent);
  content: counter(step);
  counter-increment: step;
  font-size: min(1em, 23px);
  line-height: 36px;
  text-align: center;
}

.warning {
  background: var(--accent-tint);
}

.button {
  padding: 16px;
  border: 2px solid var(--primary);
  border-radius: 14px;
  color: var(--primary);
  text-align: center;
  text-decoration: none;
}

.button.primary {
  background: var(--primary);
  color: var(--background);
}

.button:active {
  opacity: 0.7;
}

.note,
figure {
  color: var(--text-muted);
  font-size: 1rem;
  text-align: center;
}

figure img {
  border-radius: 12px;
  background: white;
}

@media (min-width: 900px) {
  main:has(#open:not([hidden])) {
    grid-template-columns: 1fr 1fr;
    max-width: 860px;
    padding-block: 32px;
  }

  .note {
    grid-column: span 2;
  }
}

/* Large text on a phone. */
@container (max-width: 14em) {
  header img,
  header p {
    display: none;
  }

  main {
    padding-inline: 8px;
  }

  section {
    padding-inline: 12px;
  }

  li {
    flex-direction: column;
  }
}

@media (pointer: coarse) {
  figure {
    display: none;
  }
}
