:root {
  color-scheme: light dark;
  --accent: light-dark(#133e87, #8fc1ff);
  --card: light-dark(#fff, #17263d);
  --muted: light-dark(#4f5f78, #a9bad1);
  --tint: light-dark(#eaf2fb, #24405a);
  accent-color: var(--accent);
}

body {
  display: flex;
  flex-wrap: wrap;
  gap: 32px;
  align-items: flex-start;
  justify-content: center;
  margin: 16px;
  color: light-dark(#12203a, #f2f7ff);
  background: light-dark(#e9ecf1, #070d18);
  font:
    14px/1.4 system-ui,
    sans-serif;
}

iframe {
  position: sticky;
  top: 16px;
  width: 390px;
  height: clamp(640px, 100vh - 44px, 844px);
  border: 6px solid light-dark(#1a2433, #3a475c);
  border-radius: 44px;
}

aside {
  display: grid;
  grid-template-columns: 100%;
  gap: 12px;
  width: 420px;
}

section {
  display: grid;
  grid-template-columns: 100%;
  gap: 8px;
  padding: 14px 16px;
  background: var(--card);
  border-radius: 16px;
}

h2,
p {
  margin: 0;
  font-size: inherit;
}

p {
  color: var(--muted);
  font-variant-numeric: tabular-nums;
}

.row {
  display: flex;
  flex-wrap: wrap;
  gap: 6px 8px;
  align-items: center;
}

label {
  margin-right: 8px;
  white-space: nowrap;
}

button,
select {
  max-width: 100%;
  padding: 7px 12px;
  color: var(--accent);
  font: inherit;
  font-weight: 600;
  background: var(--tint);
  border: 0;
  border-radius: 10px;
  cursor: pointer;
}

button:active {
  opacity: 0.7;
}

code {
  user-select: all;
}

button:disabled {
  cursor: progress;
  opacity: 0.5;
}
