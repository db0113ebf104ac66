// The package publishes no types for its light build, which has the API of the full one.
declare module 'hls.js/light' {
  export { default as Hls, ErrorDetails, ErrorTypes, Events, type ErrorData } from 'hls.js';
}
