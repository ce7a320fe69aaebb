/* The body is the phone. The dev panel is its sibling, so no app overlay can cover it. */

#dev-panel {
  position: fixed;
  inset: 0;
  display: flex;
  pointer-events: none;
}

@media (min-width: 820px) {
  html {
    display: flex;
    align-items: center;
    justify-content: center;
    gap: 32px;
    overflow: hidden;
    background: #dde3ed;
  }

  body,
  #dev-panel {
    position: relative;
    flex: none;
    overflow: hidden;
    height: min(844px, 100vh - 32px) !important;
    border-radius: 28px;
    box-shadow: 0 12px 40px rgb(18 28 43 / 20%);
  }

  body {
    width: 390px;
    /* Makes the body the containing block of the app's modals. */
    transform: translateZ(0);
  }

  #dev-panel {
    width: 370px;
  }
}
