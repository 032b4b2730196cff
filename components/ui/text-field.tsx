import type { ReactElement } from 'react';
import { StyleSheet, type TextInputProps, View } from 'react-native';

import { SPACING } from '@/constants/layout';
import { useAnnouncement } from '@/hooks/use-announcement';

import { AppText } from './app-text';
import { InputBox } from './input-box';

type TextFieldProps = Omit<TextInputProps, 'onFocus' | 'onBlur'> & {
  label: string;
  hint?: string;
  /** Replaces `hint` while it is set. */
  error?: string | null;
};

export function TextField({ label, hint, error, ...inputProps }: TextFieldProps): ReactElement {
  const note = error ?? hint;
  useAnnouncement(error);

  return (
    <View style={styles.field}>
      <AppText weight="medium">{label}</AppText>
      <InputBox aria-label={label} hasError={Boolean(error)} {...inputProps} />
      {note && (
        <AppText
          variant="caption"
          color={error ? 'danger' : 'textSecondary'}
          role={error ? 'alert' : undefined}
        >
          {note}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.xs },
});
