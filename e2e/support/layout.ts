/** Runs in the page. Describes each text that is cut, overflows, breaks inside a word or is untranslated. */
function findLayoutFaults() {
  const TOLERANCE = 1.5;
  const faults = [];
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  const getRects = (node, start = 0, end = node.length) => {
    const range = document.createRange();
    range.setStart(node, start);
    range.setEnd(node, end);
    return [...range.getClientRects()].filter((rect) => rect.width > 0);
  };

  function findOverflow(node) {
    const rects = getRects(node);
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
        const rects = getRects(node, word.index, word.index + word[0].length);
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
