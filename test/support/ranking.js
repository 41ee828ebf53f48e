import { expect } from '@playwright/test';

export function rankingRow(page, name) {
  return page.getByTestId('ranking-row').filter({ has: page.getByText(name, { exact: true }) });
}

/** What a screen reader says for each drawn row, from the top. Recycling shuffles the DOM's order. */
export function spokenRows(page) {
  return page
    .getByTestId('ranking-row')
    .getByRole('button')
    .evaluateAll((rows) =>
      rows
        .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
        .map((row) => row.ariaLabel),
    );
}

export function expectRows(page, expected) {
  return expect.poll(() => spokenRows(page)).toEqual(expected);
}
