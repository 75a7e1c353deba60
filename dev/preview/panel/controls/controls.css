/* The cards, fields, buttons and lists of the control panel. */

.section {
  display: flex;
  flex-direction: column;
  gap: 8px;
  margin-bottom: 12px;
  padding: 16px;
  border: 1px solid var(--divider);
  border-radius: 16px;
  background: var(--surface);
}

.section h2 {
  display: flex;
  align-items: center;
  gap: 8px;
  font: 15px/22px Inter-SemiBold;
}

.section h2 svg,
a {
  color: var(--accent);
  text-decoration: none;
}

.field {
  display: flex;
  justify-content: space-between;
  align-items: center;
  gap: 8px;
  min-height: 32px;
  white-space: nowrap;
}

.button-row {
  display: grid;
  grid-auto-columns: 1fr;
  grid-auto-flow: column;
  gap: 8px;
}

button,
select,
input[type='email'],
::file-selector-button {
  height: 32px;
  padding: 0 10px;
  border: 0;
  border-radius: 8px;
  background: var(--surfaceVariant);
  color: var(--textPrimary);
  font: 13px Inter-Medium;
  text-overflow: ellipsis;
}

select,
input[type='email'],
input[type='file'],
::file-selector-button {
  width: 184px;
}

input[type='file'] {
  color: transparent;
}

button {
  flex: none;
  height: 36px;
  cursor: pointer;
}

button.primary {
  background: var(--accent);
  color: var(--onAccent);
}

button:enabled:hover {
  filter: brightness(0.95);
}

button:disabled {
  opacity: 0.5;
  cursor: default;
}

[role='switch'] {
  width: 40px;
  height: 24px;
  border-radius: 12px;
  background: radial-gradient(circle, #fff 9px, transparent 10px) left / 24px
    no-repeat var(--textSecondary);
  appearance: none;
  cursor: pointer;
  transition: background 150ms;
}

[role='switch']:checked {
  background-color: var(--accent);
  background-position: right;
}

progress {
  width: 100%;
  height: 12px;
  accent-color: var(--accent);
}

.hint {
  color: var(--textSecondary);
  font-size: 13px;
  overflow-wrap: anywhere;
}

[role='alert'] {
  color: var(--danger);
}

.section ul {
  max-height: 180px;
  padding: 0;
  overflow-y: auto;
}

.section ul:empty {
  display: none;
}

.section li {
  display: flex;
  justify-content: space-between;
  align-items: center;
  gap: 12px;
  padding: 8px 0;
  border-top: 1px solid var(--divider);
}

.tag {
  flex: none;
  padding: 2px 8px;
  border-radius: 8px;
  background: var(--accentSurface);
  color: var(--accent);
  font: 12px/18px Inter-Medium;
}
