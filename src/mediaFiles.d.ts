// Each import is an asset id or a URL, depending on the bundler.

declare module '*.mp4' {
  const source: number | string;
  export default source;
}

declare module '*.png' {
  const source: number | string;
  export default source;
}
