/** Metro turns an imported font file into an asset id. */
declare module '*.otf' {
  const assetId: number;
  export default assetId;
}
