import theme from '../../styles/theme.js';

export const bookTypography = {
  body: { fontFamily: theme.fonts.book, fontSize: 21, lineHeight: 31, color: theme.colors.replyInk },
  italic: { fontFamily: theme.fonts.bookItalic },
};
