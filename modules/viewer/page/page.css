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

[hidden],
[data-view="hosted"] header {
  display: none !important;
}

header,
footer {
  display: flex;
  align-items: center;
  min-height: 44px;
  padding-left: 14px;
  background: var(--card);
}

footer {
  flex-wrap: wrap;
  justify-content: space-between;
  padding: 2px 4px;
}

footer > div {
  display: flex;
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
  background: none;
  color: var(--muted);
  cursor: pointer;
}

button.tool {
  width: 44px;
  height: 44px;
  padding: 11px;
}

.tool svg {
  display: block;
  fill: none;
  stroke: currentColor;
  stroke-width: 1.6;
  stroke-linecap: round;
  stroke-linejoin: round;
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
  touch-action: none;
  -webkit-tap-highlight-color: transparent;
  -webkit-user-select: none;
  user-select: none;
}

#stage > div,
#bench > * {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
}

/* A drawing is replaced at every step, and a touch that began on it would end with it. */
#stage [aria-hidden] {
  pointer-events: none;
}

svg {
  font-family: inherit;
}

#views {
  border-radius: 11px;
  background: var(--input);
}

#hint {
  position: absolute;
  top: 8px;
  left: 50%;
  width: max-content;
  max-width: 80%;
  margin: 0;
  padding: 6px 14px;
  transform: translateX(-50%);
  border-radius: 16px;
  background: var(--input);
  text-align: center;
  pointer-events: none;
}

#hint:empty {
  padding: 0;
}

#picture-view {
  display: flex;
  flex-direction: column;
  justify-content: center;
}

#picture-view canvas {
  flex: 1;
  width: 100%;
  min-height: 0;
  object-fit: contain;
}

#picture-view p {
  margin: 6px 14px;
  color: var(--muted);
  font-size: 13px;
  text-align: center;
}

select {
  max-width: 40vw;
  height: 44px;
  margin-left: 4px;
  padding: 0 8px;
  border: 0;
  border-radius: 11px;
  background: var(--input);
  color: var(--text);
  font: inherit;
}

#problem {
  box-sizing: border-box;
  display: flex;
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
