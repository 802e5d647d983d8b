export const errors = {
  storageFull: "Your phone's storage is full, so nothing was saved. Free up space and try again.",
  storageWriteFailed: "That couldn't be saved on this phone, so nothing was changed. Try again.",
  unexpected: 'Something went wrong. Try again.',
  recovery: {
    startupTitle: "Your hours couldn't be opened",
    startupBody:
      'Nothing was deleted. Check that your phone has free storage and that the app is up to date, then try again.',
    renderTitle: 'Something went wrong',
    renderBody: 'Your hours are safe on this phone, and a running shift keeps running.',
    details: 'Details: %{message}',
  },
};
