// Stands in for Stripe.js: the Payment Element, reduced to a card number.
(() => {
  const api = new URL(document.currentScript.src).origin;

  function cardForm() {
    const form = document.createElement('div');
    form.innerHTML = `
      <label>Card number <input inputmode="numeric" autocomplete="off"></label>
      <p>Stand-in for Stripe. 4242 4242 4242 4242 pays; 4000 0000 0000 0002 is declined.</p>`;
    form.style.cssText = 'font:16px/1.5 system-ui;color:#111;background:#fff;padding:12px';
    form.querySelector('input').style.cssText =
      'display:block;box-sizing:border-box;width:100%;padding:12px;font:inherit';
    return form;
  }

  function createElements({ clientSecret }) {
    const form = cardForm();
    const element = {
      on(event, listener) {
        form.addEventListener(`stripe-${event}`, () => listener({ elementType: 'payment' }));
        return element;
      },
      mount(parent) {
        parent.append(form);
        setTimeout(() => form.dispatchEvent(new Event('stripe-ready')));
      },
      destroy: () => form.remove(),
    };
    const card = () => form.querySelector('input').value.replace(/\s/g, '');
    return { clientSecret, card, create: () => element };
  }

  async function confirm(key, { clientSecret, card }) {
    if (!/^\d{16}$/.test(card())) {
      const message = 'Your card number is incomplete.';
      return { error: { type: 'validation_error', code: 'incomplete_number', message } };
    }
    const [id] = clientSecret.split('_secret_');
    const body = new URLSearchParams({
      key,
      client_secret: clientSecret,
      'payment_method_data[card][number]': card(),
    });
    const answer = await fetch(`${api}/v1/payment_intents/${id}/confirm`, { method: 'POST', body })
      .then((response) => response.json())
      .catch(() => ({ error: { type: 'api_connection_error', message: 'No connection.' } }));
    return answer.error ? answer : { paymentIntent: answer };
  }

  window.Stripe = (key) => ({
    elements: createElements,
    confirmPayment: ({ elements }) => confirm(key, elements),
  });
})();
