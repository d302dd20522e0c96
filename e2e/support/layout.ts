/** Runs in the page. Describes each text that is cut, overflows, breaks inside a word or is untranslated. */
function findLayoutFaults() {
  const TOLERANCE = 1.5;
  const faults = [];
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  const getRects = (node, word) => {
    const range = document.createRange();
    range.setStart(node, word.index);
    range.setEnd(node, word.index + word[0].length);
    return [...range.getClientRects()].filter((rect) => rect.width > 0);
  };

  function findOverflow(node) {
    // A space at the end of a line hangs outside its box, so only the words are measured.
    const rects = [...node.data.matchAll(/\S+/g)].flatMap((word) => getRects(node, word));
    for (let box = node.parentElement; box !== document.body; box = box.parentElement) {
      const style = getComputedStyle(box);
      if (style.display === 'inline' || style.display === 'contents') continue;
      // A one-line preview ends in an ellipsis by design.
      if (style.textOverflow === 'ellipsis') return undefined;
      const { left, right, top, bottom } = box.getBoundingClientRect();
      if (rects.some((rect) => rect.left < left - TOLERANCE || rect.right > right + TOLERANCE))
        return 'overflows';
      if (style.overflowY === 'auto') return undefined;
      const isCut = (rect) =>
        rect.top + rect.height / 4 < top || rect.bottom - rect.height / 4 > bottom;
      if (style.overflowY === 'hidden' && rects.some(isCut)) return 'is cut';
    }
    return undefined;
  }

  function breaksInsideWord(node) {
    // Chinese wraps anywhere, and a line may end after a hyphen, a dash or a slash.
    return [...node.data.matchAll(/[^ \n/–\-\u00ad\u3000-\u9fff\uff00-\uffef]{2,}/g)].some(
      (word) => {
        const rects = getRects(node, word);
        return rects.some((rect) => rect.top >= rects[0].top + rects[0].height / 2);
      },
    );
  }

  while (walker.nextNode()) {
    const node = walker.currentNode;
    if (node.data.trim() === '' || node.parentElement.closest('script, noscript, select')) continue;
    const fault =
      (/\[missing|%\{/.test(node.data) && 'is untranslated') ||
      findOverflow(node) ||
      (breaksInsideWord(node) && 'breaks inside a word');
    if (fault) faults.push(`"${node.data}" ${fault}`);
  }
  return faults;
}

export function listLayoutFaults(page) {
  return page.evaluate(findLayoutFaults);
}

/** Runs in the page. Describes each control that lacks a role or a name, or is under 44 points. */
function findControlFaults() {
  const MIN_SIZE = 43.5;
  return [...document.querySelectorAll('[tabindex="0"], button, input, select')].flatMap(
    (control) => {
      const { width, height } = control.getBoundingClientRect();
      if (width === 0 || control.closest('[aria-hidden="true"]')) return [];
      const name = control.getAttribute('aria-label') || control.textContent;
      if (!name) return `${control.outerHTML.slice(0, 120)} has no name`;
      if (control.tagName === 'DIV' && !control.hasAttribute('role'))
        return `"${name}" has no role`;
      return Math.min(width, height) < MIN_SIZE ? `"${name}" is ${width} × ${height}` : [];
    },
  );
}

export function listControlFaults(page) {
  return page.evaluate(findControlFaults);
}
