import { getAlertTarget } from '@mining-claims/core/alerts/alert';
import { describeAlert } from '@mining-claims/core/alerts/describe-alert';
import pLimit from 'p-limit';
import type { Dependencies } from '../dependencies';
import {
  leaseDueAlerts,
  saveDeliveryResults,
  type DeliveryResult,
  type DueAlert,
} from './delivery/outbox-repository';
import { deleteRegistrationOfToken } from './delivery/registration-repository';
import type { PushMessage } from './push-sender';

type DeliveryDependencies = Pick<Dependencies, 'database' | 'clock' | 'logger' | 'pushSender'>;

const CONCURRENT_ALERT_COUNT = 32;
const RETRY_PERIOD_MS = 7 * 86_400_000;

async function deliverAlert(
  { database, clock, logger, pushSender }: DeliveryDependencies,
  alert: DueAlert,
): Promise<DeliveryResult> {
  const now = clock.getNow();
  const message: PushMessage = {
    ...describeAlert(alert.content, now),
    collapseId: `alert-${alert.id}`,
    data: { userId: alert.userId, target: getAlertTarget(alert) },
  };
  const notifiedRegistrationIds: string[] = [];
  let hasFailed = false;
  await Promise.all(
    alert.recipients.map(async ({ id, ...recipient }) => {
      try {
        const outcome = await pushSender.sendPush(recipient, message);
        if (outcome === 'sent') notifiedRegistrationIds.push(id);
        else await deleteRegistrationOfToken(database, recipient.token);
      } catch (error) {
        hasFailed = true;
        // An HTTP client's error object holds the request, with its tokens, so only the text is logged.
        logger.warn({ alertId: alert.id, reason: String(error) }, 'A push was not sent');
      }
    }),
  );
  const isAbandoned = hasFailed && now.getTime() - alert.createdAt.getTime() > RETRY_PERIOD_MS;
  if (isAbandoned) logger.error({ alertId: alert.id }, 'A push failed for 7 days and is abandoned');
  return { id: alert.id, notifiedRegistrationIds, isFinished: !hasFailed || isAbandoned };
}

/** Sends each due alert to each of its user's phones, at least once. Workers may run it together. */
export async function deliverAlerts(dependencies: DeliveryDependencies): Promise<void> {
  const { database, clock } = dependencies;
  const limit = pLimit(CONCURRENT_ALERT_COUNT);
  for (;;) {
    const alerts = await leaseDueAlerts(database, clock.getNow());
    if (alerts.length === 0) return;
    const results = await limit.map(alerts, (alert) => deliverAlert(dependencies, alert));
    await saveDeliveryResults(database, results, clock.getNow());
  }
}
