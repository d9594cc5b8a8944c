.system-sheet {
  --accent: light-dark(#0b5fc0, #5ab0ff);
  --surface: light-dark(#fff, #2c2c2e);
  color-scheme: light dark;
  box-sizing: border-box;
  width: 100%;
  max-width: 520px;
  max-height: 85%;
  margin: auto auto 0;
  padding: 8px 16px 32px;
  border: 0;
  border-radius: 16px 16px 0 0;
  background: light-dark(#f2f2f7, #1c1c1e);
  color: light-dark(#1c1c1e, #fff);
  font:
    15px/1.4 Inter-Regular,
    system-ui,
    sans-serif;
}
.system-sheet::backdrop {
  background: #0008;
}
.system-sheet header {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
}
.system-sheet h2 {
  margin: 0;
  font:
    17px Inter-SemiBold,
    system-ui,
    sans-serif;
}
.system-sheet button {
  min-width: 60px;
  height: 44px;
  padding: 0;
  border: 0;
  background: none;
  color: var(--accent);
  font:
    17px Inter-Medium,
    system-ui,
    sans-serif;
  cursor: pointer;
}
.system-sheet :is(pre, p, a, input) {
  box-sizing: border-box;
  width: 100%;
  margin: 8px 0 0;
  padding: 12px;
  border: 0;
  border-radius: 12px;
  background: var(--surface);
  color: inherit;
  font: inherit;
  overflow-wrap: anywhere;
}
.system-sheet pre {
  white-space: pre-wrap;
}
.system-sheet a {
  display: flex;
  align-items: center;
  gap: 12px;
  text-decoration: none;
}
.system-sheet a::after {
  content: 'Save';
  flex: none;
  margin-left: auto;
  color: var(--accent);
}
.system-sheet img {
  width: 44px;
  height: 44px;
  border-radius: 8px;
  object-fit: cover;
}
