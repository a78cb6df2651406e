/* The build defines a variable for each colour of the app's theme. */

html,
body,
main {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

body {
  background: var(--page);
  color: var(--text);
  font:
    500 14px/1.4 Inter,
    -apple-system,
    "Segoe UI",
    Roboto,
    Helvetica,
    sans-serif;
  color-scheme: dark;
}

main {
  display: flex;
  flex-direction: column;
}

header {
  display: flex;
  align-items: center;
  min-height: 44px;
  padding-left: 14px;
  background: var(--card);
}

h1 {
  flex: 1;
  margin: 0;
  overflow: hidden;
  font-size: 15px;
  font-weight: 600;
  text-overflow: ellipsis;
  white-space: nowrap;
}

a,
button {
  padding: 0 14px;
  font: inherit;
  font-weight: 600;
  line-height: 44px;
  white-space: nowrap;
}

a {
  color: var(--accent);
  text-decoration: none;
}

button {
  border: 0;
  border-radius: 11px;
  background: var(--pressed);
  color: var(--muted);
  cursor: pointer;
}

button:hover {
  color: var(--text);
}

button[aria-pressed="true"] {
  box-shadow: inset 0 0 0 1px var(--accentOutline);
  color: var(--accent);
}

button:disabled {
  opacity: 0.4;
  pointer-events: none;
}

:focus-visible {
  outline: 2px solid var(--text);
  outline-offset: -2px;
}

#note {
  margin: 0;
  padding: 8px 14px;
  background: var(--pressed);
  color: var(--muted);
}

#stage {
  position: relative;
  flex: 1;
}

#stage > * {
  position: absolute;
  display: none;
}

#bench,
#bench > *,
#board,
#problem {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
}

#bench {
  -webkit-tap-highlight-color: transparent;
  -webkit-user-select: none;
  user-select: none;
}

svg {
  font-family: inherit;
}

#bench > div {
  pointer-events: none;
}

#views {
  top: 8px;
  left: 8px;
  border-radius: 11px;
  background: var(--pressed);
}

#tools {
  right: 8px;
  bottom: 8px;
  gap: 6px;
}

#problem {
  box-sizing: border-box;
  flex-direction: column;
  justify-content: center;
  padding: 24px;
  text-align: center;
}

#problem > * {
  margin: 4px 0;
}

#reason {
  color: var(--muted);
}

[data-view="hosted"] header,
[data-view="problem"] #open {
  display: none;
}

[data-view="hosted"] #stage > #bench,
[data-view="3d"] #stage > :is(#bench, #views, #tools),
[data-view="2d"] #stage > :is(#board, #views),
[data-view="problem"] #stage > #problem {
  display: flex;
}
