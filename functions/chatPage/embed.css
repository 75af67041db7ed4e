:host {
  all: initial;
}
button,
iframe {
  position: fixed;
  right: 20px;
  bottom: 20px;
  z-index: 2147483000;
  border: 0;
  box-shadow: 0 8px 32px rgb(0 0 0 / 0.28);
}
button {
  min-height: 52px;
  padding: 0 24px;
  border-radius: 26px;
  background: #2563eb;
  color: #ffffff;
  font:
    600 16px system-ui,
    sans-serif;
  cursor: pointer;
}
button:focus-visible {
  outline: 2px solid #2563eb;
  outline-offset: 3px;
}
iframe {
  width: 380px;
  height: min(620px, 100% - 40px);
  border-radius: 16px;
  background: #ffffff;
}
@media (max-width: 480px) {
  iframe {
    inset: 0;
    width: 100%;
    height: 100%;
    border-radius: 0;
  }
}
