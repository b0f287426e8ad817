const colors = {
  nightSunken: '#060d20',
  night: '#0b1326',
  nightLow: '#131b2e',
  nightMid: '#171f33',
  nightHigh: '#222a3e',
  nightHighest: '#2d3654',
  nightGlow: '#1b2748',
  nightTrack: '#485377',
  scrim: '#060d20c7',
  transparent: 'transparent',

  amberLight: '#ffddb8',
  amber: '#ffb95f',
  onAmber: '#472a00',

  text: '#dae2fd',
  textMuted: '#d6c3b2',
  textLocked: '#aab3d2',
  danger: '#ffb4ab',
  onDanger: '#4d070d',

  paper: '#f4e8cf',
  paperLight: '#fbf4e2',
  paperShade: '#e6d3a8',
  paperEdge: '#c9ad78',
  paperShadow: '#3a220c',
  paperLabel: '#5f482b',
  paperHeading: '#3d2c18',

  replyInk: '#2b1a12',
  replyInkOnNight: '#e8c49a',
  userInk: '#1f2f5c',
  userInkBleed: '#66709f',
  nibGlow: '#ffa526',

  silk: '#a3182a',
  wax: '#9c1c22',
  brassLight: '#fbeab0',
  brass: '#d9b05a',
  brassDark: '#6b4514',
  ember: '#ff6a14',
  char: '#140b08',
};

// Each value is both the font's file name (Android) and its PostScript name (iOS).
const fonts = {
  medium: 'Manrope-Medium',
  bold: 'Manrope-Bold',
  extraBold: 'Manrope-ExtraBold',
  script: 'PinyonScript-Regular',
  book: 'CrimsonPro-Regular',
  bookItalic: 'CrimsonPro-Italic',
};

const theme = {
  colors,
  fonts,
  typography: {
    title: { fontFamily: fonts.extraBold, fontSize: 56, lineHeight: 64, letterSpacing: -1.4 },
    titleCompact: { fontFamily: fonts.extraBold, fontSize: 38, lineHeight: 46, letterSpacing: -0.8 },
    heading: { fontFamily: fonts.extraBold, fontSize: 22, lineHeight: 30, letterSpacing: -0.2 },
    subheading: { fontFamily: fonts.bold, fontSize: 18, lineHeight: 25 },
    body: { fontFamily: fonts.medium, fontSize: 16, lineHeight: 25 },
    label: { fontFamily: fonts.bold, fontSize: 16, lineHeight: 22 },
    caption: { fontFamily: fonts.medium, fontSize: 14, lineHeight: 20 },
    captionBold: { fontFamily: fonts.bold, fontSize: 13, lineHeight: 19 },
    overline: { fontFamily: fonts.bold, fontSize: 12, lineHeight: 17, letterSpacing: 1.7, textTransform: 'uppercase' },
    typed: { fontFamily: fonts.medium, fontSize: 22, lineHeight: 34 },
    script: { fontFamily: fonts.script, fontSize: 34, lineHeight: 47 },
  },
  gradients: { amber: [colors.amberLight, colors.amber] },
  radius: { small: 12, medium: 20, large: 32, pill: 999 },
  shadows: {
    onPaper: '0 4px 10px #3a220c47',
    onNight: '0 10px 22px #02050ea6',
  },
  layout: { regularMinWidth: 600, wideMinWidth: 1000, minTouchTarget: 44 },
  durations: { press: 110, fade: 260 },
};

export default theme;
