export const assets = {
  imageTooLarge: 'An image can be up to 20 MB. Choose a smaller one.',
  unsupportedImage: 'This image can’t be read. Save it as PNG or JPEG.',
  notDownloaded: 'Not downloaded yet',
  loadFailed: 'This image can’t be shown',
  access: {
    title: 'Allow photo access',
    message:
      'To add an image, allow Asterism to use your photos in your device’s settings.',
    openSettings: 'Open settings',
  },
} as const;
