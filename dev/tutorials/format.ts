/** In CSS pixels. With the caption band, the video fits between a phone's header and home bar. */
export const VIEWPORT = { width: 390, height: 660 };

/** The band is above the app, because a player's controls cover the bottom of a video. */
export const CAPTION_BAND_HEIGHT = 76;

export const PIXEL_RATIO = 2;
