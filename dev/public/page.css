/* The page around the app. The body is the phone; the dev panel stands outside it. */
html,
body,
#root {
  height: 100%;
  margin: 0;
}
body {
  overflow: hidden;
  /* Korean wraps between words, as `lineBreakStrategyIOS` makes it on the phone. */
  word-break: keep-all;
}
#root {
  display: flex;
}
* {
  scrollbar-width: none;
}
/* A covered screen keeps its layout on the phone. Without it, a list measures every row as empty. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
/* A multiline input grows with its text on the phone. */
textarea {
  field-sizing: content;
}

.picker-input {
  margin-bottom: 16px;
  padding: 8px 0;
  border: 0;
  border-bottom: 1px solid;
  background: none;
  font-size: 24px;
}

.notification {
  position: fixed;
  inset: 8px 8px auto;
  z-index: 100000;
  display: flex;
  border-radius: 16px;
  background: #2b2722;
}
.notification button {
  min-width: 44px;
  padding: 14px 16px;
  border: 0;
  background: none;
  color: #fbf7ee;
  font:
    14px/20px Pretendard-Regular,
    sans-serif;
  text-align: left;
  cursor: pointer;
}
.notification button:first-child {
  flex: 1;
  display: grid;
}

@media (min-width: 780px) {
  html {
    background: #ddd8cf;
  }
  body {
    width: 390px;
    margin-left: calc(50% - 370px);
    outline: 1px solid #bfb6a5;
    /* Makes the body the containing block of fixed elements, which keeps modals inside the phone. */
    contain: strict;
  }
  .dev-panel {
    position: fixed;
    inset: 0 auto 0 calc(50% + 52px);
    width: 318px;
    padding: 24px 0;
    overflow-y: auto;
    color: #2b2722;
    font:
      13px/19px Pretendard-Regular,
      sans-serif;
  }
}

.dev-panel h1 {
  margin: 0 0 16px;
  font:
    17px/24px Pretendard-SemiBold,
    sans-serif;
}
.dev-panel h2 {
  margin: 0 0 8px;
  font:
    13px/19px Pretendard-SemiBold,
    sans-serif;
}
.dev-panel section {
  padding: 16px 0;
  border-top: 1px solid #bfb6a5;
}
.dev-panel p {
  margin: 8px 0 0;
}
.dev-panel ul {
  max-height: 170px;
  margin: 8px 0 0;
  padding: 0;
  overflow-y: auto;
  list-style: none;
}
.dev-panel time {
  margin-right: 8px;
  color: #564f44;
  font-variant-numeric: tabular-nums;
}
.dev-panel .controls {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 6px;
}
.dev-panel :is(button, select, input:not([type='checkbox'])) {
  height: 32px;
  box-sizing: border-box;
  padding: 0 10px;
  border: 1px solid #bfb6a5;
  border-radius: 8px;
  background: #fffdf8;
  color: inherit;
  font: inherit;
}
.dev-panel button {
  cursor: pointer;
}
.dev-panel button:disabled {
  opacity: 0.5;
  cursor: default;
}
