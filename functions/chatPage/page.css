:root {
  color-scheme: light dark;
  --page: #ffffff;
  --surface: #f4f4f5;
  --line: #e4e4e7;
  --field: #71717a;
  --text: #18181b;
  --muted: #52525b;
  --accent: #2563eb;
  --link: #1d4ed8;
  --error: #b91c1c;
}
@media (prefers-color-scheme: dark) {
  :root {
    --page: #0a0a0a;
    --surface: #27272a;
    --line: #27272a;
    --text: #ffffff;
    --muted: #a1a1aa;
    --link: #60a5fa;
    --error: #f87171;
  }
}
* {
  box-sizing: border-box;
  margin: 0;
}
[hidden] {
  display: none !important;
}
:focus-visible {
  outline: 2px solid var(--link);
  outline-offset: 1px;
}
html {
  height: 100%;
  background: var(--surface);
}
body,
main {
  display: flex;
  flex-direction: column;
}
body {
  height: 100%;
  max-width: 44rem;
  margin: auto;
  background: var(--page);
  color: var(--text);
  font:
    1rem/1.4 system-ui,
    sans-serif;
}
main {
  flex: 1;
  min-height: 0;
}

header {
  display: flex;
  align-items: center;
  padding: 12px 8px 12px 16px;
  background: var(--accent);
  color: #ffffff;
}
header div {
  flex: 1;
  min-width: 0;
}
header h1 {
  overflow: hidden;
  font-size: 1.125rem;
  text-overflow: ellipsis;
  white-space: nowrap;
}
header p {
  font-size: 0.875rem;
}
header :focus-visible,
.own .bubble :focus-visible {
  outline-color: #ffffff;
}

a,
button,
input,
textarea {
  color: inherit;
  font: inherit;
}
button {
  min-width: 44px;
  min-height: 44px;
  padding: 0 12px;
  border: 0;
  border-radius: 8px;
  background: none;
  cursor: pointer;
}
button:active,
button:disabled {
  opacity: 0.7;
}
input,
textarea {
  width: 100%;
  min-height: 44px;
  padding: 10px 12px;
  resize: none;
  border: 1px solid var(--field);
  border-radius: 8px;
  background: var(--page);
}
input:focus-visible,
textarea:focus-visible {
  outline-offset: -1px;
}
::placeholder {
  color: var(--muted);
}
.filled {
  background: var(--accent);
  color: #ffffff;
  font-weight: 600;
}
.link {
  color: var(--link);
  font-size: 0.875rem;
  font-weight: 600;
}
.icon {
  display: grid;
  flex: none;
  place-items: center;
  padding: 0;
  border-radius: 50%;
}
.icon svg {
  width: 24px;
  fill: none;
  stroke: currentColor;
  stroke-width: 2;
  stroke-linecap: round;
  stroke-linejoin: round;
}

#notice:not(:empty),
noscript {
  padding: 12px 16px;
  background: var(--surface);
  color: var(--error);
  font-size: 0.875rem;
}
#start {
  display: grid;
  gap: 16px;
  overflow-y: auto;
  padding: 20px 16px;
}
#start h2 {
  font-size: 1.25rem;
}
#start label {
  display: grid;
  gap: 4px;
  color: var(--muted);
}
#start label > * {
  color: var(--text);
}

#history {
  display: flex;
  flex: 1;
  flex-direction: column;
  overflow-y: auto;
  padding: 8px 16px;
  outline-offset: -2px;
}
#earlier {
  flex: none;
}
#log {
  margin-top: auto;
}
.day {
  padding: 12px 0 4px;
  color: var(--muted);
  font-size: 0.75rem;
  font-weight: 600;
  text-align: center;
}
.message {
  display: flex;
  flex-direction: column;
  align-items: flex-start;
  gap: 2px;
  padding: 4px 0;
}
.message .day {
  align-self: stretch;
}
.own {
  align-items: flex-end;
}
.bubble {
  display: grid;
  gap: 8px;
  max-width: 85%;
  padding: 8px 12px;
  overflow-wrap: anywhere;
  white-space: pre-wrap;
  border-radius: 16px 16px 16px 4px;
  background: var(--surface);
}
.own .bubble {
  border-radius: 16px 16px 4px;
  background: var(--accent);
  color: #ffffff;
}
.file {
  padding: 0;
  text-align: start;
  text-decoration: underline;
}
.file img {
  display: block;
  width: 200px;
  max-width: 100%;
  height: 150px;
  margin: 4px 0;
  border-radius: 8px;
  object-fit: cover;
}
.caption {
  color: var(--muted);
  font-size: 0.75rem;
}
.failed {
  color: var(--error);
  text-align: end;
}

#composer {
  display: flex;
  align-items: flex-end;
  gap: 8px;
  padding: 8px 12px 8px 4px;
  border-top: 1px solid var(--line);
}
#composer textarea {
  max-height: 9rem;
  border-radius: 22px;
  field-sizing: content;
}
