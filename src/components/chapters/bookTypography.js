import theme from '../../styles/theme.js';

export const bookTypography = {
  body: { fontFamily: 'CrimsonPro-Regular', fontSize: 21, lineHeight: 31, color: theme.colors.replyInk },
  italic: { fontFamily: 'CrimsonPro-Italic' },
};
