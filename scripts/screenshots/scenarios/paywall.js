function createOpeningScenario(options) {
  return {
    options,
    async run({capture, navigate}) {
      await navigate('Paywall');
      await capture('opened');
    },
  };
}

function createPurchaseScenario(storeBehavior, outcomeKey) {
  return {
    options: {storeBehavior},
    async run({app, controls, t, capture, navigate}) {
      controls.setDialogAnswer('purchase', 'confirm');
      await navigate('Paywall');
      await app.getByRole('button', {name: /17[.,]99/}).click();
      await app.getByText(t(outcomeKey)).waitFor();
      await capture('outcome');
    },
  };
}

export default {
  offers: createOpeningScenario({}),
  unreachable: createOpeningScenario({isOnline: false}),
  alreadyPro: createOpeningScenario({isPro: true}),
  purchased: createPurchaseScenario('normal', 'paywall.purchased'),
  pending: createPurchaseScenario('pending', 'paywall.pending'),
  refused: createPurchaseScenario('refuse', 'errors.PURCHASE_REFUSED'),
};
