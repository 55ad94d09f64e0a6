import type {ReactElement} from 'react';
import type {Preview} from '../Preview';

export function NotificationSection({standIns}: Preview): ReactElement {
  const {foregroundService, notifier, reminders, health} = standIns;
  const ongoing = foregroundService.content;
  const latest = notifier.notifications.at(-1);
  return (
    <section>
      <h2>Outside the app</h2>
      {ongoing && (
        <div className="row">
          <p>
            Ongoing: {ongoing.title} · {ongoing.body}
          </p>
          {ongoing.actions.map(action => (
            <button
              key={action}
              onClick={() => foregroundService.pressAction(action)}>
              {action}
            </button>
          ))}
        </div>
      )}
      {latest && (
        <p>
          Latest: {latest.title} · {latest.body}
        </p>
      )}
      <p>
        Scheduled reminders: {reminders.scheduled.size} · Walks in Health:{' '}
        {health.walks.size}
      </p>
    </section>
  );
}
