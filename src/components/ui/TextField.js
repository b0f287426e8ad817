import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import theme from '../../styles/theme.js';
import AppText from './AppText.js';
import Icon from './Icon.js';

/** A sunken input with its label above and its error below. An `icon` replaces the visible label. */
const TextField = ({ label, icon, error, trailing, style, inputStyle, ...inputProps }) => {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[styles.field, style]}>
      {!icon && <AppText variant="overline" color="textMuted">{label}</AppText>}
      <View style={[styles.box, isFocused && styles.focused, error && styles.invalid]}>
        {icon && <Icon name={icon} />}
        <TextInput
          aria-label={label}
          keyboardAppearance="dark"
          placeholderTextColor={theme.colors.textLocked}
          selectionColor={theme.colors.amber}
          {...inputProps}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[styles.input, inputStyle]}
        />
        {trailing}
      </View>
      {error && <AppText variant="caption" color="danger" role="alert">{error}</AppText>}
    </View>
  );
};

const styles = StyleSheet.create({
  field: { gap: 8 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingHorizontal: 22,
    borderRadius: 28,
    borderWidth: 1,
    borderColor: theme.colors.transparent,
    backgroundColor: theme.colors.nightSunken,
  },
  focused: { borderColor: theme.colors.nightTrack },
  invalid: { borderColor: theme.colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 54,
    paddingVertical: 14,
    fontFamily: theme.fonts.medium,
    fontSize: 16,
    color: theme.colors.text,
  },
});

export default TextField;
