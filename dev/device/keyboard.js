const CHOICES = '[role=checkbox], [role=radio], [role=tab]';
const LIST_CELL = '[style*="position: absolute"][style*="top:"][style*="width:"]';

/** A phone's keyboard presses any control with Space; react-native-web only presses buttons. */
function pressChoicesWithSpace() {
  addEventListener('keydown', (event) => {
    if (event.key !== ' ' || !event.target.matches(CHOICES)) return;
    event.preventDefault();
    if (!event.repeat) event.target.click();
  });
}

/**
 * A phone moves focus by screen position; a browser follows DOM order, which FlashList's recycling
 * shuffles. Sorts the cells around the focused one before the browser handles Tab.
 */
function sortListCellsOnTab() {
  addEventListener('keydown', (event) => {
    const focusedCell = event.key === 'Tab' && event.target.closest(LIST_CELL);
    if (!focusedCell) return;
    const cells = [...focusedCell.parentElement.children].sort(
      (a, b) => a.offsetTop - b.offsetTop || a.offsetLeft - b.offsetLeft,
    );
    const focusedIndex = cells.indexOf(focusedCell);
    focusedCell.before(...cells.slice(0, focusedIndex));
    focusedCell.after(...cells.slice(focusedIndex + 1));
  });
}

/** Makes a browser's keyboard behave as a phone's hardware keyboard does. */
export function emulatePhoneKeyboard() {
  pressChoicesWithSpace();
  sortListCellsOnTab();
}
