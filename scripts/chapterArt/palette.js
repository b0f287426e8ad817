import theme from '../../src/styles/theme.js';

export const PALETTE = {
  black: '#040814',
  night: theme.colors.night,
  blue: '#16234a',
  steel: '#6f86c4',
  moon: '#cfdcff',
  cream: '#fff3d9',
  paper: theme.colors.paper,
  amber: theme.colors.amber,
  copper: '#c9803f',
  brass: theme.colors.brass,
  brown: theme.colors.replyInk,
  sepia: theme.colors.paperLabel,
  ember: theme.colors.ember,
  red: theme.colors.silk,
  green: '#5fbf9a',
};
