/** Resolved by the plugin in `functions/buildOptions.ts`. */
declare module '*?bundle' {
  const text: string
  export default text
}
