export const root = {
  launchFailedTitle: "Clearpost can't start",
  launchFailedMessage:
    "Your history couldn't be opened. Nothing was deleted. Check that your phone has free storage and that Clearpost is up to date.",
  notFoundTitle: "This isn't here",
  notFoundMessage: 'It may have been deleted. Copies saved to your gallery stay there.',
  goHome: 'Go to Home',
};
