.scene {
  display: block;
  width: 100%;
}
.scene text {
  fill: var(--ink);
  font-size: 11px;
  font-weight: 700;
}
.scene .brand {
  font-size: 19px;
  font-style: italic;
  font-weight: 800;
}
.scene .address {
  font-weight: 600;
}
.scene .sign-state {
  font-size: 9px;
  letter-spacing: 0.5px;
}
.scene .sign-fuel {
  fill: var(--muted);
  font-size: 9px;
}
.scene .sign-price {
  fill: var(--lime);
  font-size: 13px;
}
.scene .away {
  fill: var(--amber);
  font-size: 12px;
}
.car {
  pointer-events: none;
  transition: transform 1.1s ease-in-out;
}
.hose {
  fill: none;
  stroke: var(--lime);
  stroke-width: 3.5;
  stroke-linecap: round;
  stroke-dasharray: 9 5;
  animation: flow 0.5s linear infinite;
}
@keyframes flow {
  to {
    stroke-dashoffset: -14;
  }
}

.pump {
  cursor: pointer;
  outline: none;
}
.pump .body {
  fill: #353535;
}
.pump:is(:hover, .watched) .body {
  fill: #555;
}
.pump:focus-visible .body {
  stroke: var(--text);
  stroke-width: 2;
}
.pump .lamp {
  fill: #d4d4d4;
}
.pump .beam {
  opacity: 0.18;
  pointer-events: none;
  transition: opacity 0.6s;
}
.pump.watched .beam {
  opacity: 0.5;
}
.pump:is(.free, .in-use) .lamp {
  fill: var(--lime);
  filter: drop-shadow(0 0 6px var(--lime));
}
.pump:is(.free, .in-use) .beam {
  opacity: 1;
}
.pump.out-of-order .lamp {
  fill: #f87171;
}

.pump-display {
  display: flex;
  flex-wrap: wrap;
  gap: 12px;
  padding: 14px 18px;
}
.pump-state {
  display: flex;
  flex: 0 0 168px;
  min-width: 0;
  flex-direction: column;
  gap: 2px;
}
.pump-state strong {
  margin-bottom: 6px;
  font-size: 15px;
  white-space: nowrap;
}
.pump-state button {
  margin-top: auto;
}
.meter {
  display: grid;
  flex: 1 1 300px;
  grid-template-columns: 10fr 7fr 4.6fr;
  align-items: end;
  gap: 16px;
  padding: 10px 16px 16px;
  border-radius: 14px;
  background: linear-gradient(var(--lime), var(--lime)) left bottom / calc(100% * var(--used)) 4px no-repeat
    var(--sunken);
  transition: background-size 0.5s linear;
}
.meter > div {
  min-width: 0;
}
.meter .label {
  font-size: 10px;
}
.digits {
  display: block;
  margin-top: 4px;
  fill: #c8f00012;
}
.digits .lit {
  fill: var(--lime);
}

.conditions {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(260px, auto));
  gap: 6px 12px;
}
.conditions .label {
  flex-basis: 66px;
}
.mishaps {
  flex-grow: 1;
  gap: 6px;
}
.mishaps h2 {
  margin-bottom: 2px;
}
.mishaps .choice:last-of-type {
  margin-bottom: 4px;
}
.mishaps button[aria-pressed='true'] {
  background: var(--amber);
}

.brush {
  stroke: #4f7f95;
  stroke-width: 30;
  stroke-dasharray: 5 2;
}
.water {
  stroke: #9fd8f0;
  stroke-width: 2;
  stroke-dasharray: 5 9;
  opacity: 0;
}
.foam {
  fill: #fff;
  opacity: 0;
}
.running :is(.brush, .water) {
  animation: flow 0.25s linear infinite;
}
.running .water {
  opacity: 0.6;
}
.running .foam {
  animation: foam 1.3s ease-in-out infinite alternate;
}
@keyframes foam {
  to {
    opacity: 0.9;
    translate: 0 -8px;
  }
}
