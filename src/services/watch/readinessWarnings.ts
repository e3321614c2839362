import type { ReadinessIssue } from '../../domain/anchor/readinessIssues';
import { isOnWatch } from '../../store/backgroundTasksStore';
import type { AlarmService } from '../alarm';
import type { FeatureContext } from '../featureContext';

const ISSUES_WITH_OWN_ALERT: ReadinessIssue[] = ['notSaved', 'backgroundRefused', 'battery'];

/** Warns of readiness issues that arise during a watch. Arming has already listed the earlier ones. */
export function createReadinessWarnings(context: FeatureContext, alarm: AlarmService) {
  const { stores, subscribeToSelector } = context;
  /** The issues that have been present without a break since before the watch began. */
  let knownIssues: ReadinessIssue[] = [];

  function updateWarnings(): void {
    const { issues } = stores.readiness.getState();
    const isWatchRunning = isOnWatch(stores.backgroundTasks.getState());
    knownIssues = isWatchRunning ? knownIssues.filter((issue) => issues.includes(issue)) : issues;

    if (isWatchRunning && issues.includes('notSaved')) alarm.raiseAlert({ kind: 'not-saved' });
    else alarm.clearAlert('not-saved');

    const newIssue = issues.find(
      (issue) => !knownIssues.includes(issue) && !ISSUES_WITH_OWN_ALERT.includes(issue),
    );
    if (newIssue) alarm.raiseAlert({ kind: 'not-ready', issue: newIssue });
    else alarm.clearAlert('not-ready');
  }

  return {
    start(): void {
      subscribeToSelector(stores.readiness, (readiness) => readiness.issues, updateWarnings);
      subscribeToSelector(stores.backgroundTasks, isOnWatch, updateWarnings);
    },
  };
}
