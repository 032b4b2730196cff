import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { TextField } from '@/components/ui/text-field';
import { useDirection, useTranslator } from '@/hooks/use-appearance';
import { detectTextDirection } from '@/lib/personal-supplications/detect-text-direction';
import {
  countCharacters,
  countExcessCharacters,
  type DraftField,
  MAX_LENGTHS,
  type SupplicationDraft,
} from '@/lib/personal-supplications/personal-supplication';
import { isBlank } from '@/lib/text/normalize-characters';

type SupplicationFieldsProps = {
  draft: SupplicationDraft;
  showsBlankError: boolean;
  onChange(draft: SupplicationDraft): void;
};

/** The inputs have no `maxLength`, because it would silently truncate a long paste. */
export function SupplicationFields({
  draft,
  showsBlankError,
  onChange,
}: SupplicationFieldsProps): ReactElement {
  const t = useTranslator();
  const textDirection = detectTextDirection(draft.text, useDirection());

  function getLengthError(field: DraftField): string | null {
    const count = countExcessCharacters(draft, field);
    return count > 0 ? t('personalSupplications.editor.tooLong', { count, limit: MAX_LENGTHS[field] }) : null;
  }

  return (
    <>
      <TextField
        multiline
        autoFocus={!draft.original}
        label={t('personalSupplications.editor.textLabel')}
        placeholder={t('personalSupplications.editor.textPlaceholder')}
        hint={t('personalSupplications.editor.length', {
          length: countCharacters(draft.text),
          limit: MAX_LENGTHS.text,
        })}
        error={
          showsBlankError && isBlank(draft.text)
            ? t('personalSupplications.editor.blank')
            : getLengthError('text')
        }
        value={draft.text}
        onChangeText={(text) => onChange({ ...draft, text })}
        style={[styles.textInput, styles[textDirection]]}
      />
      <TextField
        autoCapitalize="words"
        returnKeyType="done"
        label={t('personalSupplications.editor.nameLabel')}
        placeholder={t('personalSupplications.editor.namePlaceholder')}
        error={getLengthError('personName')}
        value={draft.personName}
        onChangeText={(personName) => onChange({ ...draft, personName })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  // A fixed height makes the input scroll to its caret, which a growing input leaves under the keyboard.
  textInput: { height: 140 },
  rtl: { textAlign: 'right', writingDirection: 'rtl' },
  ltr: { textAlign: 'left', writingDirection: 'ltr' },
});
