@import '../fonts.css';

body {
  margin: 0;
  background: #1b1b1e;
  color: #f2f2f5;
  font:
    14px/1.45 Inter-Regular,
    sans-serif;
}
#root {
  display: flex;
  justify-content: center;
  align-items: center;
  gap: 48px;
  height: 100vh;
}
iframe,
aside {
  height: min(844px, 100vh - 48px);
}
iframe {
  width: 390px;
  border: 10px solid #3a3a3e;
  border-radius: 36px;
}
aside {
  width: 380px;
  overflow-y: auto;
}
h1 {
  margin: 0;
  font:
    20px Inter-Bold,
    sans-serif;
}
h2 {
  margin: 24px 0 8px;
  color: #a1a1a6;
  font:
    11px Inter-SemiBold,
    sans-serif;
  letter-spacing: 0.6px;
  text-transform: uppercase;
}
p {
  margin: 0 0 8px;
  color: #a1a1a6;
}
button {
  margin: 0 8px 8px 0;
  padding: 10px 14px;
  border: 0;
  border-radius: 20px;
  background: #303034;
  color: inherit;
  font: inherit;
  cursor: pointer;
}
button:disabled {
  opacity: 0.5;
}
details {
  margin-bottom: 8px;
  padding: 12px;
  border-radius: 12px;
  background: #252528;
}
pre {
  font: inherit;
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}
.samples {
  display: grid;
  grid-template-columns: repeat(5, 1fr);
  gap: 6px;
}
.samples button {
  margin: 0;
  padding: 0;
  border: 3px solid transparent;
  border-radius: 10px;
  overflow: hidden;
}
.samples button[aria-pressed='true'] {
  border-color: #30d158;
}
.samples img {
  display: block;
  width: 100%;
  aspect-ratio: 1;
  object-fit: cover;
}
