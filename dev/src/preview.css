/* A phone has neither focus outlines nor scroll bars that take up width. */
* {
  scrollbar-width: none;
}

body:not(:has(.desktop)) :focus {
  outline: none;
}

::selection {
  background: rgb(60 180 180 / 40%);
}

.desktop {
  display: flex;
  flex: 1;
  height: 100vh;
  align-items: center;
  justify-content: center;
  gap: 48px;
  background: light-dark(#dce5e6, #15262a);
  color: light-dark(#0c1f22, #f1f8f8);
  color-scheme: light dark;
  font:
    15px/1.4 Roboto,
    sans-serif;

  iframe {
    width: 390px;
    height: min(844px, 100vh - 48px);
    border: 8px solid #020708;
    border-radius: 52px;
  }

  aside {
    display: grid;
    width: 240px;
    gap: 12px;
  }

  h1,
  p {
    margin: 0;
  }

  button {
    padding: 12px 16px;
    border: 0;
    border-radius: 14px;
    background: light-dark(#fff, #284045);
    font: inherit;
    text-align: left;
    cursor: pointer;
  }

  strong {
    display: block;
  }

  [role='alert'] {
    color: light-dark(#b3261e, #ff9c92);
    overflow-wrap: anywhere;
  }
}
