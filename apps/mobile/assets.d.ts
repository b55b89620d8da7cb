/// <reference types="expo/types" />

declare module '*.ttf' {
  const assetId: number;
  export default assetId;
}

declare module '*.woff2' {
  const url: string;
  export default url;
}

declare module '*.wav' {
  const assetId: number;
  export default assetId;
}
