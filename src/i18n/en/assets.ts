export const assets = {
  imageTooLarge: 'An image can be up to 20 MB.',
  unsupportedImage: 'This image can’t be read. Save it as PNG or JPEG.',
} as const;
