/** Metro turns an imported image into a source for expo-image. */
declare module '*.webp' {
  const assetId: number;
  export default assetId;
}
