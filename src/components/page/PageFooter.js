import { StyleSheet, View } from 'react-native';

const WIDE_SIDE_INSET = 120;

/** A row of small controls under the content, clear of the inkwell and the seal. */
const PageFooter = ({ layout, children }) => {
  const { left, top, width, height } = layout.contentRect;
  const inset = layout.isWide ? WIDE_SIDE_INSET : 0;
  const frame = { left: left + inset, width: width - 2 * inset, top: top + height + (layout.isWide ? 30 : 4) };
  return <View style={[styles.footer, frame]}>{children}</View>;
};

const styles = StyleSheet.create({
  footer: {
    position: 'absolute',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    pointerEvents: 'box-none',
  },
});

export default PageFooter;
