import { useState, type ReactElement } from 'react';

import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { Toast } from '@/components/ui/toast';
import { useTranslator } from '@/hooks/use-appearance';
import { useAppDispatch } from '@/hooks/use-store';
import { sendTestAlert, TEST_ALERT_DELAY_SECONDS } from '@/store/alerts/alert-thunks';

import { AlertDeliveryTips } from './alert-delivery-tips';
import { AlertScheduleDetails } from './alert-schedule-details';
import { AlertStatusSummary } from './alert-status-summary';

export function AlertStatusScreen(): ReactElement {
  const t = useTranslator();
  const dispatch = useAppDispatch();
  const [testResult, setTestResult] = useState<'testSent' | 'testFailed' | null>(null);

  async function sendTest(): Promise<void> {
    setTestResult(null);
    setTestResult((await dispatch(sendTestAlert())) ? 'testSent' : 'testFailed');
  }

  return (
    <Screen
      header={<ScreenHeader title={t('alerts.status.title')} />}
      toast={
        testResult && (
          <Toast
            icon={testResult === 'testSent' ? 'bell-ring' : 'alert-circle'}
            message={t(`alerts.status.${testResult}`, { seconds: TEST_ALERT_DELAY_SECONDS })}
            onDismiss={() => setTestResult(null)}
          />
        )
      }
    >
      <AlertStatusSummary onSendTest={() => void sendTest()} />
      <AlertScheduleDetails />
      <AlertDeliveryTips />
    </Screen>
  );
}
