// Stands in for styles and polyfills, which tests do not need.
export default {};
