import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';
import { useTranslator } from '@/hooks/use-appearance';

import { Icon } from './icon';
import { IconButton } from './icon-button';
import { InputBox } from './input-box';

type SearchFieldProps = {
  /** The placeholder, also spoken by screen readers. */
  label: string;
  value: string;
  onChangeText(value: string): void;
  testID?: string;
};

export function SearchField({ label, value, onChangeText, testID }: SearchFieldProps): ReactElement {
  const t = useTranslator();

  return (
    <InputBox
      role="searchbox"
      aria-label={label}
      placeholder={label}
      value={value}
      onChangeText={onChangeText}
      testID={testID}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      leading={
        <View style={styles.icon}>
          <Icon name="magnify" color="textSecondary" />
        </View>
      }
      trailing={
        value !== '' && (
          <IconButton
            icon="close-circle"
            label={t('common.clearSearch')}
            color="textSecondary"
            isPlain
            onPress={() => onChangeText('')}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  icon: { paddingStart: SPACING.md },
});
