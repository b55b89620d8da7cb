/** The product's mark, as two filled paths: a doorway in `action`, and a line of three in `live`. */
export const mark = {
  viewBox: '0 0 16 16',
  doorway: 'M7 14V5h1V3h1V2h5v1h1v2h1v9h-2V5h-1V4h-3v1H9v9z',
  line: 'M0 12h2v2H0zM3 10h3v4H3zM10 8h3v6h-3z',
} as const;

export const productName = 'Virtual Queue Counter';
