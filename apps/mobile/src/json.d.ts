// Spares the type checker from reading megabytes of town data.
declare module '*.json' {
  const content: unknown;
  export default content;
}
