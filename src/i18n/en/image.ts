export const image = {
  choose: 'Choose photo',
  crop: 'Crop',
  replace: 'Replace',
  share: 'Share',
  size: '{{width, number}} × {{height, number}} px',
  presets: {
    free: 'Free',
    original: 'Original',
    square: 'Square',
    standard: '4:3',
    wide: '16:9',
  },
  empty: {
    title: 'No image yet',
    message: 'Choose a photo from your library. It can be up to 20 MB.',
  },
} as const;
