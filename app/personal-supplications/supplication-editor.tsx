import { type ReactElement, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { SPACING } from '@/constants/layout';
import { useTranslator } from '@/hooks/use-appearance';
import {
  hasUnsavedChanges,
  isDraftValid,
  type PersonalSupplication,
  type SupplicationDraft,
} from '@/lib/personal-supplications/personal-supplication';

import { SupplicationFields } from './supplication-fields';

type SupplicationEditorProps = {
  draft: SupplicationDraft;
  onChange(draft: SupplicationDraft): void;
  onSave(validDraft: SupplicationDraft): void;
  onDelete(supplication: PersonalSupplication): void;
  onClose(): void;
};

export function SupplicationEditor({
  draft,
  onChange,
  onSave,
  onDelete,
  onClose,
}: SupplicationEditorProps): ReactElement {
  const t = useTranslator();
  const [wasSaveRejected, setWasSaveRejected] = useState(false);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const { original } = draft;

  function handleSave(): void {
    if (isDraftValid(draft)) {
      onSave(draft);
      return;
    }
    // On a small phone the keyboard can cover the field whose error explains the rejection.
    Keyboard.dismiss();
    setWasSaveRejected(true);
  }

  function handleClose(): void {
    Keyboard.dismiss();
    if (hasUnsavedChanges(draft)) setIsConfirmingDiscard(true);
    else onClose();
  }

  // The question stays in this sheet, because iOS can drop a dismissal when two modals close together.
  if (isConfirmingDiscard) {
    const cancelDiscard = (): void => setIsConfirmingDiscard(false);
    return (
      <Sheet
        title={t('personalSupplications.discard.title')}
        onClose={cancelDiscard}
        footer={
          <>
            <Button variant="danger" label={t('personalSupplications.discard.confirm')} onPress={onClose} />
            <Button label={t('personalSupplications.discard.cancel')} onPress={cancelDiscard} />
          </>
        }
      >
        <AppText color="textSecondary">{t('personalSupplications.discard.message')}</AppText>
      </Sheet>
    );
  }

  return (
    <Sheet
      title={t(original ? 'personalSupplications.editor.editTitle' : 'personalSupplications.editor.addTitle')}
      onClose={handleClose}
      footer={
        <View style={styles.actions}>
          {original && (
            <Button variant="danger" label={t('common.delete')} onPress={() => onDelete(original)} />
          )}
          <Button label={t('common.save')} onPress={handleSave} style={styles.saveButton} />
        </View>
      }
    >
      <SupplicationFields draft={draft} showsBlankError={wasSaveRejected} onChange={onChange} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: SPACING.md },
  saveButton: { flex: 1 },
});
