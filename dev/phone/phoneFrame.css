/* On a wide window the app shows at a phone's size. The transform keeps sheets and dialogs inside it too. */
@media (min-width: 600px) {
  html {
    display: grid;
    place-items: center;
    background: #dad6d1;
    overflow: hidden;
  }

  html body {
    width: 390px;
    height: min(844px, 100vh - 32px);
    border-radius: 36px;
    background: #f2f2f7;
    box-shadow: 0 24px 60px rgb(28 25 23 / 20%);
    transform: translateZ(0);
  }
}

* {
  scrollbar-width: none;
}

/* As on a phone, an icon keeps its size, and a field of several lines grows with its text. */
svg {
  flex-shrink: 0;
}

textarea {
  field-sizing: content;
}
