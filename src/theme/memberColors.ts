/** Each has a contrast of at least 7:1 with `textOnBright`. */
export const memberColors = [
  '#F2C94C',
  '#8FD07A',
  '#93C2DE',
  '#F29187',
  '#C9A7F0',
  '#5FD6C4',
  '#FFAD66',
  '#F5A3D0',
  '#D4E157',
  '#A9B4FF',
  '#E6DCC8',
] as const;
