@font-face {
  font-family: 'IBM Plex Sans';
  src: url('@expo-google-fonts/ibm-plex-sans/400Regular/IBMPlexSans_400Regular.ttf');
}

@font-face {
  font-family: 'IBM Plex Sans';
  font-weight: 600;
  src: url('@expo-google-fonts/ibm-plex-sans/600SemiBold/IBMPlexSans_600SemiBold.ttf');
}

:root {
  color-scheme: light dark;
  --backdrop: light-dark(#cbd3d6, #1e2c31);
  --surface: light-dark(#ffffff, #142126);
  --surface-muted: light-dark(#e9eef0, #1e3037);
  --border: light-dark(#d9e0e3, #2a3f47);
  --text: light-dark(#0f1e24, #edf3f4);
  --text-muted: light-dark(#51636b, #9db1b8);
  --primary: light-dark(#0a5c66, #5cd0d8);
  --on-primary: light-dark(#ffffff, #04262b);
  --attention: light-dark(#8a4b00, #f5c06b);
  --attention-subtle: light-dark(#fdefd6, #3d2a0a);
}

body {
  display: flex;
  height: 100vh;
  margin: 0;
  background: var(--backdrop);
  color: var(--text);
  font:
    15px/20px 'IBM Plex Sans',
    sans-serif;
}

main {
  position: relative;
  flex: 1;
  min-width: 460px;
  overflow: clip;
}

#phone {
  --screen-radius: 46px;
  position: absolute;
  top: 50%;
  left: 50%;
  translate: -50% -50%;
  padding: 11px;
  border-radius: calc(var(--screen-radius) + 11px);
  background: #05090a;
  box-shadow:
    0 0 0 2px #56656b,
    0 24px 60px #0f1e2459;
}

#phone[data-size='320'] {
  --screen-radius: 8px;
}

#phone[data-size='tablet'] {
  --screen-radius: 20px;
}

#phone iframe {
  display: block;
  border: 0;
  border-radius: var(--screen-radius);
  background: var(--surface);
}

aside {
  flex: 0 0 330px;
  overflow-y: auto;
  background: var(--surface);
}

header,
section,
form {
  display: flex;
  gap: 10px;
  padding: 20px 24px;
  border-bottom: 1px solid var(--border);
}

header {
  align-items: center;
}

section,
form {
  flex-direction: column;
}

h1 {
  margin: 0 0 2px;
  font-size: 19px;
}

h2,
p {
  margin: 0;
  color: var(--text-muted);
  font-size: 13px;
}

button,
.row a {
  padding: 12px;
  border: 0;
  border-radius: 12px;
  background: var(--surface-muted);
  color: inherit;
  font: inherit;
  font-weight: 600;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}

button.primary {
  background: var(--primary);
  color: var(--on-primary);
}

:is(button, .row a):hover {
  filter: brightness(0.95);
}

.row {
  display: flex;
  gap: 10px;
}

.row > * {
  flex: 1;
}

input[name] {
  margin: 0;
  appearance: none;
  cursor: pointer;
}

.switch {
  display: flex;
  align-items: center;
  justify-content: space-between;
  padding: 2px 0;
}

.switch input {
  width: 44px;
  height: 26px;
  border-radius: 13px;
  background: radial-gradient(circle, var(--surface) 9.5px, transparent 10.5px) left / 26px no-repeat #84969d;
  transition: background 0.15s;
}

.switch input:checked {
  background-color: var(--primary);
  background-position: right;
}

.segments {
  display: flex;
  padding: 3px;
  border-radius: 12px;
  background: var(--surface-muted);
}

.segments label {
  position: relative;
  flex: 1;
  padding: 9px 0;
  border-radius: 9px;
  color: var(--text-muted);
  font-weight: 600;
  text-align: center;
}

.segments label:has(:checked) {
  background: var(--surface);
  color: var(--text);
}

.segments input {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  border-radius: inherit;
}

#server-failure,
section:has(#settings-hint:not([hidden])) {
  background: var(--attention-subtle);
}

#server-failure h2,
#settings-hint {
  color: var(--attention);
  font-weight: 600;
}

.prompt {
  box-shadow: inset 4px 0 var(--primary);
}

#qr-text {
  padding: 11px 12px;
  border: 1px solid var(--text-muted);
  border-radius: 12px;
  font: inherit;
}

#shared-text,
#server-failure p {
  color: var(--text);
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}

#shared-text a {
  color: var(--primary);
}

#server-panel {
  display: flex;
  flex-direction: column;
}

/* Lines up with the inbox page's margin. */
#server-panel section {
  padding-inline: 16px;
}

#inbox {
  flex: 1;
  border: 0;
}

[hidden] {
  display: none !important;
}
