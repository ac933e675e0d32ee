/** Metro gives a bundled file as a number, and as its address in a browser. */
declare module '*.mp4' {
  const source: number | string;
  export default source;
}
