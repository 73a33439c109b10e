// Stands in for Stripe.js: the few calls that the payment page makes, with a list of cards in place of the form.
window.Stripe = (key) => {
  let chosen;
  return {
    elements(options) {
      window.stripeWasGiven = { key, ...options };
      return {
        submit: async () => (chosen.value ? {} : { error: { message: 'Your card number is incomplete.' } }),
        create() {
          const listeners = {};
          return {
            on: (name, listener) => (listeners[name] = listener),
            mount(selector) {
              chosen = Object.assign(document.createElement('select'), { ariaLabel: 'Card' });
              chosen.append(...['', 'success', 'challenge', 'decline'].map((card) => new Option(card, card)));
              document.querySelector(selector).append(chosen);
              listeners.ready();
            },
          };
        },
      };
    },
    createConfirmationToken: async () => ({ confirmationToken: { id: await window.tokenFor(chosen.value) } }),
    handleNextAction: ({ clientSecret }) => window.bankChallenge(clientSecret),
  };
};
