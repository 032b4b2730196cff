import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { Button, type ButtonVariant } from '@/components/ui/button';
import { StartUmrahSheet } from '@/components/umrah/start-umrah-sheet';
import { useAppDispatch, useAppSelector, useSetting } from '@/hooks/use-store';
import { startUmrah } from '@/store/umrah/session-thunks';
import { selectHasEndedUnfinished } from '@/store/umrah/umrah-selectors';

type StartUmrahButtonProps = { label: string; variant?: ButtonVariant };

/** For use while no session is active. Starts one at once unless there is a question to ask, then opens Ihram. */
export function StartUmrahButton({ label, variant }: StartUmrahButtonProps): ReactElement {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const pilgrim = useSetting('pilgrim');
  const hasEndedUnfinished = useAppSelector(selectHasEndedUnfinished);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function openIhram(): void {
    navigation.navigate('StageDetail', { stage: 'ihram' });
  }

  function handlePress(): void {
    if (pilgrim === null || hasEndedUnfinished) return setIsSheetOpen(true);
    dispatch(startUmrah());
    openIhram();
  }

  return (
    <>
      <Button testID="start-umrah" label={label} variant={variant} onPress={handlePress} />
      {isSheetOpen && <StartUmrahSheet onStarted={openIhram} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
