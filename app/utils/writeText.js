// Ways to put a text into a browser's node. Each leaves alone a node that has it already.

export function writeContent(node, text) {
  if (!node.firstChild) node.append(text);
  else if (node.firstChild.data !== text) node.firstChild.data = text;
}

export function writeValue(input, text) {
  if (input.value !== text) input.value = text;
}

export function writeLabel(node, text) {
  if (node.getAttribute("aria-label") !== text) node.setAttribute("aria-label", text);
}
