@font-face {
  font-family: Ionicons;
  src: url('../../node_modules/@react-native-vector-icons/ionicons/fonts/Ionicons.ttf');
}
body {
  display: flex;
  flex-direction: column;
  height: 100dvh;
  margin: 0;
  background: #dfe3ea;
  font:
    13px system-ui,
    sans-serif;
}
#app {
  display: flex;
  flex: 1;
  min-height: 0;
  overflow: clip;
}
/* A covered screen keeps its layout on a phone. Without one, its list would render every row. */
#app [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
/* A multiline input grows with its text on a phone. */
#app textarea {
  field-sizing: content;
}
#test-logins {
  display: flex;
  align-items: center;
  gap: 8px;
  padding: 8px;
  overflow-x: auto;
  white-space: nowrap;
}
#test-logins button {
  min-height: 44px;
  padding: 0 12px;
  border: 1px solid #7c8594;
  border-radius: 8px;
  background: #fff;
  font: inherit;
  text-align: left;
  cursor: pointer;
}
@media (width < 760px) {
  .signed-in #test-logins {
    display: none;
  }
}
@media (width >= 760px) {
  body {
    flex-direction: row;
    align-items: center;
    justify-content: center;
    gap: 32px;
  }
  #app {
    flex: none;
    width: 390px;
    height: min(844px, 96dvh);
    border-radius: 24px;
    box-shadow: 0 8px 32px #0003;
  }
  #test-logins {
    flex-direction: column;
    align-items: stretch;
  }
}
