/** Notice props for the outcomes of src/services/billing.js. */
export const OUTCOME_NOTICES = {
  purchased: { icon: 'check', title: 'The pact is made', message: 'You can manage it in Settings.' },
  restored: { icon: 'check', title: 'Your pact is restored', message: 'Everything it gives is open again.' },
  cancelled: { icon: 'undo-variant', title: 'No pact was made', message: 'You cancelled, and nothing was charged.' },
  nothingToRestore: {
    icon: 'magnify',
    title: 'There is no pact to restore',
    message: 'Check that this device uses the store account you paid with.',
  },
  purchaseFailed: {
    icon: 'alert-circle-outline',
    title: 'The purchase did not go through',
    message: 'Check your connection and try again. If you were charged, use Restore.',
    isError: true,
  },
  storeUnreachable: {
    icon: 'alert-circle-outline',
    title: 'The store did not answer',
    message: 'Check your connection and try again.',
    isError: true,
  },
  storageFailed: {
    icon: 'alert-circle-outline',
    title: 'Your pact could not be saved here',
    message: 'The store has it. Free some space on this device, then use Restore.',
    isError: true,
  },
};
