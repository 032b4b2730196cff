import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import { RADIUS, SPACING } from '@/constants/layout';
import { INTERFACE_FONTS, TEXT_VARIANTS } from '@/constants/typography';
import { useDirection, useTextScale, useTheme } from '@/hooks/use-appearance';

import { useCardStyle } from './card';

type InputBoxProps = Omit<TextInputProps, 'onFocus' | 'onBlur'> & {
  hasError?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
};

/** The bordered input that TextField and SearchField share. */
export function InputBox({
  hasError = false,
  leading,
  trailing,
  style,
  ...inputProps
}: InputBoxProps): ReactElement {
  const { colors, scheme } = useTheme();
  const fontSize = TEXT_VARIANTS.label.fontSize * useTextScale();
  // Unlike Text, TextInput does not swap `left` and `right` in a right-to-left layout.
  const textAlign = useDirection() === 'rtl' ? 'right' : 'left';
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View
      style={[
        useCardStyle(),
        styles.box,
        isFocused && { borderColor: colors.accent },
        hasError && { borderColor: colors.danger },
      ]}
    >
      {leading}
      <TextInput
        allowFontScaling={false}
        placeholderTextColor={colors.textSecondary}
        selectionColor={colors.accent}
        keyboardAppearance={scheme}
        {...inputProps}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          { color: colors.text, fontSize, textAlign },
          style,
        ]}
      />
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { flexDirection: 'row', alignItems: 'center', borderRadius: RADIUS.button },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 52,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    fontFamily: INTERFACE_FONTS.regular,
  },
  multiline: { minHeight: 120, paddingVertical: SPACING.md, textAlignVertical: 'top' },
});
