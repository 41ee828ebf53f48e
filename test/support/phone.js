/** Opens the /phone page in a tab of its own. */
export async function openPhone(context) {
  const page = await context.newPage();
  await page.goto('/phone');
  const widget = page.getByRole('region', { name: 'Duel widget' });
  return {
    page,
    widget,
    covers: widget.getByRole('button', { name: / wins$/ }),
    notification: page.getByRole('region', { name: 'Notification' }).getByRole('button').first(),
    button: (name) => page.getByRole('button', { name, exact: true }),

    /** Taps something that starts the app from cold, and returns the app's new tab. */
    async launchWith(locator) {
      const [app] = await Promise.all([context.waitForEvent('page'), locator.click()]);
      return app;
    },

    /** Presses until a menu opens, and returns its buttons. */
    async hold(locator, menuName) {
      const menu = page.getByRole('group', { name: menuName });
      await locator.hover();
      await page.mouse.down();
      await menu.waitFor();
      await page.mouse.up();
      return menu.getByRole('button');
    },
  };
}
