import { TEST_LOGINS } from './logins.js';

const STYLE = `
  * { box-sizing: border-box; font: inherit; }
  html { color-scheme: dark; font: 16px/1.4 system-ui, sans-serif; color: #e4e6ee;
    background: #101218 radial-gradient(120% 420px at 50% 0, #2a3350, #101218) no-repeat; }
  main { max-width: 400px; margin: 0 auto; padding: 20px 12px; }
  h1 { margin: 12px 0 4px; font-size: 26px; font-weight: 700; }
  p { margin: 0 0 20px; }
  p, label, summary { color: #b9bed0; }
  form, label { display: grid; gap: 8px; }
  button, input, select { min-width: 0; min-height: 48px; padding: 0 16px; color: #e4e6ee;
    border: 1px solid #ffffff29; border-radius: 14px; background: #1d212e; }
  button, summary { cursor: pointer; }
  button { font-weight: 600; }
  button:hover { background: #2a3042; }
  summary { padding: 12px 0; }
  .badge { padding: 4px 10px; border-radius: 12px; font-size: 13px; color: #f0c36b;
    border: 1px solid; }
  .login { display: flex; align-items: center; gap: 12px; min-height: 56px; padding: 0 12px; }
  .login span { width: 36px; line-height: 36px; border-radius: 50%; color: #101218;
    background: #b1d18a; }
  .login:nth-of-type(2) span { background: #9ccaff; }
  .login:nth-of-type(3) span { background: #ffb0c8; }
  .other { display: grid; grid-template-columns: 1fr auto; gap: 8px; align-items: end;
    margin-top: 8px; }
  .other, .quiet, details { order: 1; }
  .quiet { border-color: transparent; background: none; }`;

const loginButton = (login) =>
  `<button class="login" name="login" value="${login}" formnovalidate>
    <span aria-hidden="true">${login[0]}</span>${login}</button>`;

const faultOption = ([fault, label]) => `<option value="${fault}">${label}</option>`;

/**
 * The form posts back to its own address, query and all. The typed name comes first in the
 * markup so that Enter submits it.
 */
export function loginPage({ title, faults }) {
  return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<link rel="icon" href="data:,">
<title>${title} test sign-in</title>
<style>${STYLE}</style>
<main>
  <span class="badge">Local stand-in for ${title}</span>
  <h1>Choose a test login</h1>
  <p>to continue to Laurel. Each name is its own account.</p>
  <form method="post">
    <div class="other">
      <label>Or any other name <input name="typed" required maxlength="60" autocomplete="off"></label>
      <button>Continue</button>
    </div>
    ${TEST_LOGINS.map(loginButton).join('')}
    <button class="quiet" name="cancel" value="yes" formnovalidate>Cancel</button>
    <details>
      <summary>Make this sign-in go wrong</summary>
      <label>Fault <select name="fault">
        <option value="">None</option>${Object.entries(faults).map(faultOption).join('')}
      </select></label>
    </details>
  </form>
</main>
</html>`;
}
