/** The product's mark, as two filled paths: a doorway in `action`, and two people in `live`. */
export const mark = {
  viewBox: '0 0 16 16',
  doorway: 'M6 14V4h1V3h1V2h6v1h1v1h1v10h-2V5h-1V4H9v1H8v9z',
  line: 'M10 6h2v2h-2zM9 9h4v3h-1v2h-2v-2H9zM1 6h2v2H1zM0 9h4v3H3v2H1v-2H0z',
} as const;

export const productName = 'Virtual Queue Counter';
