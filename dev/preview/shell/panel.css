* {
  box-sizing: border-box;
}
body {
  margin: 0;
  background: #dfe5e1;
  color: #16201b;
  font:
    13px/1.4 PlusJakartaSans-Medium,
    system-ui,
    sans-serif;
}
button,
select {
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
  cursor: pointer;
}
.preview {
  display: flex;
  flex-wrap: wrap;
  align-items: flex-start;
  justify-content: center;
  gap: 32px;
  padding: 20px;
}
.panel {
  width: 420px;
  padding: 20px;
  border-radius: 20px;
  background: white;
}
.panel h1 {
  margin: 0;
  font:
    20px PlusJakartaSans-Bold,
    sans-serif;
}
.panel h2,
.widgets h2 {
  margin: 18px 0 6px;
  color: #56635c;
  font-size: 11px;
  letter-spacing: 0.08em;
  text-transform: uppercase;
}
.field {
  display: flex;
  align-items: center;
  padding: 3px 0;
}
.field > span {
  width: 96px;
}
.segments,
.field select {
  display: flex;
  flex: 1;
  padding: 2px;
  border-radius: 9px;
  background: #edf1ee;
  color: #16201b;
}
.segments button,
.field select {
  flex: 1;
  padding: 6px 4px;
  border-radius: 7px;
  white-space: nowrap;
}
.segments button:hover {
  background: #dde5e0;
}
.segments button[aria-pressed='true'] {
  background: #16201b;
  color: white;
}
.widgets {
  display: grid;
  gap: 12px;
  width: 190px;
}
.widgets button {
  display: flex;
  flex-direction: column;
  justify-content: flex-end;
  padding: 16px;
  border-radius: 22px;
  background: #222 center / cover;
  color: #f3efe0;
  text-align: start;
}
.widgets strong {
  color: #59e480;
  font-size: 30px;
}
.widgets .memory {
  height: 190px;
}
