/* Teal, so that nobody takes these pages for the app's own. */
:root {
  color-scheme: light dark;
  --accent: #0f766e;
  --muted: light-dark(#4b5563, #9ca3af);
  --line: light-dark(#9aa7ba, #4b5563);
  --fault: light-dark(#b91c1c, #f87171);
  font:
    16px/1.5 system-ui,
    sans-serif;
}
* {
  box-sizing: border-box;
  margin: 0;
}
main {
  max-width: 420px;
  margin: 0 auto;
  padding: 40px 20px;
}
.brand {
  color: light-dark(var(--accent), #5eead4);
  font-size: 13px;
  font-weight: 700;
  letter-spacing: 0.06em;
  text-transform: uppercase;
}
h1 {
  margin: 4px 0 24px;
  font-size: 26px;
  line-height: 1.2;
}
form,
dl {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 12px;
}
.wide {
  grid-column: 1 / -1;
}
label,
dt,
.notice {
  color: var(--muted);
  font-size: 14px;
}
input,
button,
a {
  width: 100%;
  min-height: 48px;
  padding: 11px 14px;
  border: 1px solid var(--line);
  border-radius: 10px;
  background: none;
  color: inherit;
  font: inherit;
}
input {
  margin: 4px 0;
}
input[aria-invalid="true"] {
  border-color: var(--fault);
}
small {
  display: block;
  color: var(--fault);
}
button,
a {
  font-weight: 600;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}
button:not(.quiet) {
  border-color: var(--accent);
  background: var(--accent);
  color: #fff;
}
section {
  margin-bottom: 24px;
  padding: 20px;
  border: 1px solid var(--line);
  border-radius: 14px;
}
.amount {
  margin-bottom: 12px;
  font-size: 36px;
  font-weight: 700;
}
dd {
  text-align: right;
}
.notice {
  margin-top: 24px;
  text-align: center;
}
