.preview-page {
  --surface: light-dark(#ffffff, #161b28);
  --border: light-dark(#e5e7eb, #2a3245);
  --text-secondary: light-dark(#5b6370, #9ca3af);
  --primary: light-dark(#4f46e5, #818cf8);
  --error: light-dark(#c81e1e, #f87171);

  display: flex;
  flex: 1;
  gap: 56px;
  align-items: center;
  justify-content: center;
  min-height: 0;
  color-scheme: light dark;
  color: light-dark(#111827, #f3f4f6);
  background: light-dark(#eef0f6, #070a12);
}

.phone-frame,
.panel {
  flex: none;
  height: min(844px, 100vh - 56px);
}

.phone-frame {
  width: 390px;
  border: 10px solid light-dark(#111827, #2a3245);
  border-radius: 34px;
  background: var(--surface);
  box-shadow: 0 24px 60px rgb(17 24 39 / 22%);
}

.panel {
  display: flex;
  flex-direction: column;
  gap: 24px;
  width: 380px;
  overflow-y: auto;
  user-select: text;
}

.panel :is(h1, h2, h3, p) {
  margin: 0;
}

.panel header {
  display: flex;
  gap: 12px;
  align-items: center;
}

.panel header img {
  width: 48px;
}

.panel h1 {
  font-size: 22px;
  line-height: 28px;
}

.panel h2 {
  margin: 0 4px 8px;
  color: var(--text-secondary);
  font-size: 12px;
  font-weight: 600;
  letter-spacing: 0.8px;
  text-transform: uppercase;
}

.panel h3 {
  font-size: 15px;
  font-weight: 500;
  line-height: 22px;
}

.panel p {
  color: var(--text-secondary);
  font-size: 13px;
  line-height: 18px;
}

.panel-card {
  border: 1px solid var(--border);
  border-radius: 12px;
  background: var(--surface);
}

.panel-row {
  display: flex;
  gap: 12px;
  align-items: center;
  justify-content: space-between;
  padding: 12px 16px;
}

.panel-row + .panel-row {
  border-top: 1px solid var(--border);
}

.panel :is(button, select) {
  flex: none;
  height: 36px;
  padding: 0 12px;
  border: 1px solid var(--border);
  border-radius: 8px;
  color: var(--primary);
  background: var(--surface);
  font: 600 14px Roboto, sans-serif;
  cursor: pointer;
}

.panel button:hover {
  background: color-mix(in srgb, currentcolor 8%, transparent);
}

.panel button.destructive {
  color: var(--error);
}

.panel :focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}

.panel [role='switch'] {
  flex: none;
  width: 44px;
  height: 26px;
  margin: 0;
  border-radius: 13px;
  background: light-dark(#9ca3af, #4b5563);
  appearance: none;
  cursor: pointer;
  transition: background 150ms;
}

.panel [role='switch']::before {
  content: '';
  display: block;
  width: 20px;
  height: 20px;
  margin: 3px;
  border-radius: 50%;
  background: #ffffff;
  transition: translate 150ms;
}

.panel [role='switch']:checked {
  background: var(--primary);
}

.panel [role='switch']:checked::before {
  translate: 18px;
}
