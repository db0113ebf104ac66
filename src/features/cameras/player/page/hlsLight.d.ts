// The package publishes no types for its light build, which has the API of the full one.
declare module 'hls.js/light' {
  export * from 'hls.js';
  export { default as Hls } from 'hls.js';
}
