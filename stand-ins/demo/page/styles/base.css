:root {
  --ground: #0f0f0f;
  --card: #1c1c1c;
  --sunken: #0b0b0b;
  --raised: #2a2a2a;
  --line: #303030;
  --text: #f5f5f5;
  --muted: #ababab;
  --ink: #1a1a1a;
  --lime: #c8f000;
  --amber: #fcd34d;
  --red: #fca5a5;
  font:
    14px/1.4 -apple-system,
    'Segoe UI',
    Roboto,
    system-ui,
    sans-serif;
  scrollbar-color: #484848 transparent;
}
* {
  box-sizing: border-box;
}
body {
  margin: 0;
  background: radial-gradient(700px 520px at 12% 45%, #c8f0001c, transparent) var(--ground);
  color: var(--text);
}
h1,
h2,
p,
ol {
  margin: 0;
  padding: 0;
}
h2 {
  font-size: 15px;
}
ol {
  list-style: none;
}
p,
small,
label {
  color: var(--muted);
}
small {
  display: block;
  font-size: 12px;
}
code {
  font:
    12px/1.5 ui-monospace,
    monospace;
}
iframe {
  display: block;
  width: 100%;
  border: 0;
}
:focus-visible {
  outline: 2px solid var(--text);
  outline-offset: 2px;
}

button {
  padding: 0;
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
  cursor: pointer;
}
button:active {
  opacity: 0.75;
}
button.main,
button.plain {
  min-height: 36px;
  padding: 0 16px;
  border-radius: 30px;
  font-weight: 600;
  white-space: nowrap;
}
button.main {
  background: var(--lime);
  color: var(--ink);
}
button.plain {
  background: var(--raised);
}
button.plain:hover {
  background: #383838;
}

form {
  display: flex;
  flex-wrap: wrap;
  align-items: end;
  gap: 8px;
}
form label {
  flex: 1 1 200px;
  font-size: 12px;
}
.card form button {
  min-height: 44px;
}
input {
  width: 100%;
  height: 44px;
  margin-top: 4px;
  padding: 0 18px;
  border: 1px solid #808080;
  border-radius: 30px;
  background: var(--sunken);
  color: var(--text);
  font: inherit;
  font-size: 16px;
}
input::placeholder {
  color: #8c8c8c;
}

.label {
  color: var(--muted);
  font-size: 11px;
  font-weight: 600;
  letter-spacing: 1px;
  text-transform: uppercase;
  white-space: nowrap;
}
.card,
.inside {
  display: flex;
  flex-direction: column;
  gap: 10px;
  padding: 14px 18px;
}
.card {
  border: 1px solid #ffffff0d;
  border-radius: 20px;
  background: var(--card);
}
.card.flush {
  gap: 0;
  padding: 0;
  overflow: hidden;
}

.choice {
  display: flex;
  align-items: center;
  gap: 8px;
}
.choice .label {
  flex: 0 0 72px;
}
.choice > div {
  display: flex;
  flex-wrap: wrap;
  gap: 4px;
}
.choice button {
  min-height: 28px;
  padding: 0 10px;
  border-radius: 30px;
  background: var(--raised);
  font-size: 12px;
  white-space: nowrap;
}
.choice button:hover {
  background: #383838;
}
.choice button[aria-pressed='true'] {
  background: var(--text);
  color: var(--ink);
}

.outlook {
  margin-top: auto;
  padding: 8px 14px;
  border-radius: 14px;
  background: var(--sunken);
  font-size: 13px;
}
.outlook.armed {
  background: #382b0b;
  color: var(--amber);
}
.outlook.good {
  background: #2b330a;
  color: var(--lime);
}

@media (prefers-reduced-motion: reduce) {
  * {
    animation: none !important;
    transition: none !important;
  }
}
