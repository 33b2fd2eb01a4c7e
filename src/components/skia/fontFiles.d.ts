declare module '*.ttf' {
  /** An asset id or a URL, depending on the bundler. */
  const source: number | string;
  export default source;
}
