export const errors = {
  storageWriteFailed:
    "That couldn't be saved, so nothing changed. Your phone's storage may be full: free up space and try again.",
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
