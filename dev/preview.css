html {
  color-scheme: dark;
  background: #0c0f0b;
}
html,
body,
#root {
  height: 100%;
  margin: 0;
}
body {
  overflow: hidden;
  font-family: Roboto, system-ui, sans-serif;
}
#root {
  display: flex;
}
/* Phones draw scroll bars over the content. */
* {
  scrollbar-width: none;
}

/* Approximates the phone's text size setting; icons are aria-hidden and keep their size. */
[dir='auto']:not([aria-hidden], input, textarea) {
  zoom: var(--text-scale, 1);
}
input[dir],
textarea[dir] {
  font-size: calc(16px * var(--text-scale, 1)) !important;
}

.system-message {
  position: fixed;
  z-index: 100000;
  top: 60px;
  right: 8px;
  left: 8px;
  max-height: 40vh;
  overflow: hidden;
  padding: 12px;
  border-radius: 14px;
  background: #f1f1f1;
  color: #111;
  font-size: 14px;
  white-space: pre-wrap;
  overflow-wrap: anywhere;
  pointer-events: none;
}
.system-message[role='button'] {
  cursor: pointer;
  pointer-events: auto;
}

.date-time-input {
  padding: 12px;
  border: 0;
  border-radius: 10px;
  background: #313929;
  color: #efe8da;
  font: inherit;
  font-size: 20px;
}

.workbench {
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: center;
  gap: 40px;
  color: #efe8da;
  font-size: 14px;
}
.workbench iframe {
  max-height: calc(100vh - 40px);
  border: 8px solid #2b2f28;
  border-radius: 30px;
}
.workbench aside {
  display: grid;
  gap: 10px;
  width: 330px;
  max-height: 96vh;
  scrollbar-width: thin;
  overflow-y: auto;
}
.workbench h1 {
  margin: 0;
  color: #d2b78e;
  font-size: 19px;
}
.workbench fieldset {
  display: grid;
  gap: 6px;
  min-width: 0;
  margin: 0;
  border: 1px solid #3f3a2c;
  border-radius: 10px;
}
.workbench legend {
  padding: 0 6px;
  color: #d2b78e;
  font-weight: 700;
}
.workbench label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
}
.workbench :is(input, select, button) {
  box-sizing: border-box;
  padding: 6px 8px;
  border: 0;
  border-radius: 6px;
  background: #313929;
  color: inherit;
  font: inherit;
}
.workbench :is(input, select) {
  width: 190px;
}
.workbench button {
  cursor: pointer;
}
@media (width >= 1200px) and (height < 860px) {
  .workbench aside {
    grid-template-columns: 1fr 1fr;
    width: 670px;
  }
  .workbench h1 {
    grid-column: 1 / -1;
  }
}
