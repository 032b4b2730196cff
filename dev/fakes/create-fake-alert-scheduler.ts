import type { AlertChannel } from '@/lib/alerts/alert';
import {
  IOS_PENDING_ALERT_LIMIT,
  type AlertOptions,
  type AlertPermission,
  type AlertScheduler,
} from '@/services/alert-scheduler/alert-scheduler';
import type { Clock } from '@/services/clock/clock';

import { createEmitter } from './create-emitter';

interface FakeAlert extends AlertOptions {
  id: string;
  fireAt: Date;
  title: string;
  body: string;
}

export interface FakeAlertScheduler extends AlertScheduler {
  pendingAlertLimit: number;
  /** The pending alerts, soonest first. An alert moves to `deliveredAlerts` when the clock reaches it. */
  readonly scheduledAlerts: FakeAlert[];
  readonly deliveredAlerts: FakeAlert[];
  channelNames: Record<AlertChannel, string> | null;
  /** Assign to simulate a change in the system settings. */
  currentPermission: AlertPermission;
  /** The user's answer to the permission prompt. */
  promptResult: AlertPermission;
  shouldThrow: boolean;
  /** Opens the alert's link through the subscribers, or as the launch link when there are none. */
  tapAlert(alert: FakeAlert): void;
}

function parsePermission(parameter: string | null): AlertPermission {
  if (parameter === 'granted' || parameter === 'throw') return 'granted';
  return parameter === 'denied' ? 'denied' : 'undetermined';
}

/** `parameter` is the `alerts=` query value: granted, denied, undetermined or throw. */
export function createFakeAlertScheduler(parameter: string | null, clock: Clock): FakeAlertScheduler {
  let pendingAlerts: FakeAlert[] = [];
  let launchLink: string | null = null;
  const deliveredAlerts: FakeAlert[] = [];
  const linkPaths = createEmitter<string>();

  function deliverDueAlerts(): void {
    const nowMs = clock.now();
    deliveredAlerts.push(...pendingAlerts.filter(({ fireAt }) => fireAt.getTime() <= nowMs));
    pendingAlerts = pendingAlerts.filter(({ fireAt }) => fireAt.getTime() > nowMs);
  }

  const scheduler: FakeAlertScheduler = {
    pendingAlertLimit: IOS_PENDING_ALERT_LIMIT,
    channelNames: null,
    currentPermission: parsePermission(parameter),
    promptResult: 'granted',
    shouldThrow: parameter === 'throw',

    get scheduledAlerts() {
      deliverDueAlerts();
      return pendingAlerts;
    },

    get deliveredAlerts() {
      deliverDueAlerts();
      return deliveredAlerts;
    },

    async schedule(id, fireAt, title, body, options) {
      if (scheduler.shouldThrow) throw new Error(`Simulated failure to schedule alert ${id}`);
      if (fireAt.getTime() <= clock.now()) {
        throw new RangeError(`fireAt of alert ${id} must be in the future, got ${fireAt.toISOString()}`);
      }
      const otherAlerts = scheduler.scheduledAlerts.filter((alert) => alert.id !== id);
      pendingAlerts = [...otherAlerts, { id, fireAt, title, body, ...options }]
        .sort((first, second) => first.fireAt.getTime() - second.fireAt.getTime())
        .slice(0, scheduler.pendingAlertLimit);
    },

    async cancel(id) {
      pendingAlerts = scheduler.scheduledAlerts.filter((alert) => alert.id !== id);
    },

    async cancelAll() {
      deliverDueAlerts();
      pendingAlerts = [];
    },

    getPendingAlerts: async () =>
      scheduler.scheduledAlerts.map(({ id, fireAt }) => ({ id, fireAtMs: fireAt.getTime() })),

    permission: async () => scheduler.currentPermission,

    async requestPermission() {
      if (scheduler.currentPermission === 'undetermined') {
        scheduler.currentPermission = scheduler.promptResult;
      }
      return scheduler.currentPermission;
    },

    async registerChannels(namesByChannel) {
      scheduler.channelNames = namesByChannel;
    },

    getLaunchLink() {
      const linkPath = launchLink;
      launchLink = null;
      return linkPath;
    },

    subscribeToLinks: linkPaths.subscribe,

    tapAlert({ linkPath }) {
      if (linkPaths.countListeners() === 0) launchLink = linkPath;
      linkPaths.emit(linkPath);
    },
  };

  return scheduler;
}
