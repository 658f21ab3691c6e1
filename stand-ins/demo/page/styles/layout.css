main {
  display: grid;
  grid-template:
    'phone header header' auto 'phone stage records' minmax(0, 1fr) / 410px minmax(0, 1fr)
    clamp(230px, 100vw - 1110px, 300px);
  gap: 12px;
  max-width: 1500px;
  height: min(100vh, 930px);
  margin: max(0px, 50vh - 465px) auto 0;
  padding: 16px 20px;
}
header {
  grid-area: header;
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px 24px;
}
h1 {
  font-size: 22px;
  letter-spacing: -0.5px;
}
h1 span {
  color: var(--lime);
}
nav {
  display: flex;
  padding: 4px;
  border-radius: 30px;
  background: var(--card);
}
nav button {
  min-height: 34px;
  padding: 0 15px;
  border-radius: 30px;
  font-weight: 600;
}
nav button[aria-pressed='true'] {
  background: var(--lime);
  color: var(--ink);
}
.status {
  margin-left: auto;
  font-size: 13px;
}
.status::before {
  content: '';
  display: inline-block;
  width: 8px;
  height: 8px;
  margin-right: 4px;
  border-radius: 50%;
  background: var(--lime);
  box-shadow: 0 0 8px var(--lime);
}
.status.down {
  --lime: var(--red);
  color: var(--red);
}

.stage {
  grid-area: stage;
  display: flex;
  flex-direction: column;
  gap: 12px;
  overflow-y: auto;
  border-radius: 20px;
}
.stage > * {
  flex: none;
}
.records {
  grid-area: records;
  display: grid;
  grid-template: minmax(0, 5fr) minmax(0, 3fr) minmax(0, 5fr) / minmax(0, 1fr);
  gap: 12px;
}

/* The frame's ground follows the app's colour scheme. */
.phone {
  grid-area: phone;
  display: flex;
  flex-direction: column;
  width: 398px;
  max-width: 100%;
  padding-bottom: 10px;
  overflow: hidden;
  border: 9px solid #000;
  border-radius: 50px;
  background: var(--screen, #f9f9f9);
  color: var(--on-screen, var(--ink));
  box-shadow:
    0 0 0 2px #3d3d3d,
    0 24px 60px #000;
}
@media (prefers-color-scheme: dark) {
  .phone {
    --screen: var(--ground);
    --on-screen: var(--text);
  }
}
.phone iframe {
  flex: 1;
  min-height: 0;
}
.status-bar {
  display: grid;
  grid-template-columns: 1fr 104px 1fr;
  place-items: center;
  height: 40px;
  font-weight: 600;
  fill: currentColor;
}
.island {
  width: 100%;
  height: 26px;
  border-radius: 13px;
  background: #000;
}

.head-unit {
  margin: 4px 0;
  overflow: hidden;
  border: 12px solid #000;
  border-radius: 24px;
  box-shadow: 0 0 0 2px #3d3d3d;
}
.head-unit iframe {
  height: 440px;
}
.steps {
  padding-left: 20px;
  list-style: decimal;
  color: var(--muted);
  overflow-wrap: anywhere;
}
.problem {
  position: fixed;
  bottom: 24px;
  left: 50%;
  padding: 12px 20px;
  border-radius: 20px;
  background: var(--red);
  color: var(--ink);
  font-weight: 600;
  translate: -50%;
}

@media (max-width: 1240px) {
  main {
    grid-template: 'phone header' auto 'phone stage' auto 'phone records' 300px / 410px minmax(0, 1fr);
    height: auto;
    margin-top: 0;
  }
  .phone {
    position: sticky;
    top: 16px;
    height: min(100vh - 32px, 898px);
  }
  .records {
    grid-template: minmax(0, 1fr) / repeat(3, minmax(0, 1fr));
  }
}
@media (max-width: 940px) {
  main {
    grid-template: 'phone' 'header' 'stage' 'records' / minmax(0, 1fr);
    padding: 8px;
  }
  .phone {
    position: static;
    justify-self: center;
  }
  .records {
    grid-template: repeat(3, 220px) / minmax(0, 1fr);
  }
  nav button {
    padding: 0 9px;
  }
}
