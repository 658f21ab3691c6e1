.record {
  gap: 4px;
  padding-bottom: 8px;
}
.record ol {
  min-height: 0;
  overflow-y: auto;
}
.empty {
  margin: auto 0;
  padding-bottom: 14px;
  font-size: 13px;
}
:is(.ledger, .inbox, .found) li {
  padding: 7px 0;
}
:is(.ledger, .inbox, .found) li + li {
  border-top: 1px solid var(--line);
}
li button {
  width: 100%;
  text-align: left;
}
li button:hover strong {
  color: var(--lime);
}
li :is(strong, small) {
  display: block;
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}
li strong {
  font-size: 13px;
}

.ledger li {
  display: grid;
  grid-template-columns: minmax(0, 1fr) auto;
  align-items: baseline;
}
.ledger small {
  grid-column: 1 / -1;
}
.ledger b {
  font-size: 16px;
  font-variant-numeric: tabular-nums;
}
.ledger .capture b {
  color: var(--lime);
}
.ledger [class$='-pending'] b {
  color: var(--amber);
}
.ledger [class$='-declined'] b {
  color: var(--red);
}
.ledger :is(.void, [class$='-declined']) b {
  text-decoration: line-through;
}

.link li {
  display: grid;
  grid-template-columns: 42px minmax(0, 1fr);
  align-items: baseline;
}
.link span {
  color: var(--muted);
  font-size: 11px;
}
.link code {
  font-size: 11px;
}
.link .from-server code {
  color: var(--lime);
}

dialog {
  width: min(560px, 92vw);
  padding: 0;
  border: 1px solid var(--line);
  border-radius: 20px;
  background: var(--card);
  color: var(--text);
}
dialog::backdrop {
  background: #000a;
}
dialog form {
  flex-wrap: nowrap;
  align-items: center;
  justify-content: space-between;
  padding: 14px 18px;
}
dialog :is(iframe, pre) {
  height: min(600px, 72vh);
  margin: 0;
  background: #fff;
  color: var(--ink);
}
dialog pre {
  padding: 20px;
  overflow: auto;
  white-space: pre-wrap;
}
