/** Metro turns an imported WebAssembly file into its address. */
declare module '*.wasm' {
  const address: string;
  export default address;
}
