// Stands in for Google Identity Services: a button, and a dialog in place of the pop-up.
(() => {
  const origin = new URL(document.currentScript.src).origin;
  const REMEMBERED = 'google-stand-in-account';
  let config;

  async function signIn(name) {
    const body = new URLSearchParams({ name, client_id: config.client_id });
    const response = await fetch(`${origin}/gsi/issue`, { method: 'POST', body });
    sessionStorage.setItem(REMEMBERED, name);
    config.callback(await response.json());
  }

  // As with the real pop-up, closing it tells the page nothing.
  function chooseAccount() {
    const dialog = document.createElement('dialog');
    dialog.ariaLabel = 'Google stand-in';
    dialog.innerHTML = `<form method="dialog">
      <p><label>Google account name <input required></label></p>
      <button value="continue">Continue</button> <button formnovalidate>Cancel</button></form>`;
    dialog.onclose = () => {
      if (dialog.returnValue === 'continue') signIn(dialog.querySelector('input').value);
      dialog.remove();
    };
    document.body.append(dialog);
    dialog.showModal();
  }

  const id = {
    initialize(options) {
      config = options;
    },
    renderButton(parent, { width }) {
      const button = document.createElement('button');
      button.textContent = 'Sign in with Google';
      button.style.cssText = `width:${width}px;height:48px;font:16px system-ui`;
      button.onclick = chooseAccount;
      parent.replaceChildren(button);
    },
    prompt(onMoment) {
      const name = config.auto_select && sessionStorage.getItem(REMEMBERED);
      if (name) signIn(name);
      else onMoment?.({ isSkippedMoment: () => true, isDismissedMoment: () => false });
    },
    cancel: () => document.querySelector('dialog[aria-label="Google stand-in"]')?.close(),
    disableAutoSelect: () => sessionStorage.removeItem(REMEMBERED),
  };

  window.google = { accounts: { id } };
})();
