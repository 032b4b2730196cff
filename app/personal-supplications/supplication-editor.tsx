import { type ReactElement, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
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
      {isConfirmingDiscard && (
        <ConfirmDialog
          title={t('personalSupplications.discard.title')}
          message={t('personalSupplications.discard.message')}
          confirmLabel={t('personalSupplications.discard.confirm')}
          cancelLabel={t('personalSupplications.discard.cancel')}
          isDestructive
          onConfirm={onClose}
          onCancel={() => setIsConfirmingDiscard(false)}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: SPACING.md },
  saveButton: { flex: 1 },
});
