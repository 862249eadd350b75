// `data-partial` describes one response, and the others hold the browser's state.
const UNPATCHED_ATTRIBUTES = [
  'open',
  'checked',
  'selected',
  'data-pinned',
  'data-partial',
];

function getKey(node) {
  return `${node.nodeName} ${node.id || node.classList?.[0]}`;
}

function patchAttributes(current, next) {
  const names = [...current.getAttributeNames(), ...next.getAttributeNames()];
  for (const name of names.filter(n => !UNPATCHED_ATTRIBUTES.includes(n))) {
    const value = next.getAttribute(name);
    if (value === null) {
      current.removeAttribute(name);
    } else if (value !== current.getAttribute(name)) {
      current.setAttribute(name, value);
    }
  }
}

/** Updates the children of `current`. Retained nodes never move, so focus, input and card order persist. */
export function patchChildren(current, next) {
  const unmatched = [...current.childNodes];
  let previous = null;
  for (const nextChild of [...next.childNodes]) {
    const key = getKey(nextChild);
    const index = unmatched.findIndex(child => getKey(child) === key);
    const child = index < 0 ? nextChild : unmatched.splice(index, 1)[0];
    if (index >= 0) {
      patchNode(child, nextChild);
    } else if (current.hasAttribute('data-append-only')) {
      current.append(child);
    } else {
      current.insertBefore(
        child,
        previous ? previous.nextSibling : current.firstChild,
      );
    }
    previous = child;
  }
  if (!next.hasAttribute('data-partial')) {
    unmatched.forEach(child => child.remove());
  }
}

export function patchNode(current, next) {
  if (current.isEqualNode(next)) {
    return;
  }
  if (current.nodeType === Node.ELEMENT_NODE) {
    patchAttributes(current, next);
    patchChildren(current, next);
  } else {
    current.nodeValue = next.nodeValue;
  }
}
