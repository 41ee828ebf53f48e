const CHOICES = '[role=checkbox], [role=radio], [role=tab]';

/** A phone's keyboard presses any control with Space; react-native-web only presses buttons. */
export function pressChoicesWithSpace() {
  addEventListener('keydown', (event) => {
    if (event.key !== ' ' || !event.target.matches(CHOICES)) return;
    event.preventDefault();
    if (!event.repeat) event.target.click();
  });
}
