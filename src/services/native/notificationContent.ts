import notifee, {
  AndroidImportance,
  type NotificationAndroid,
} from '@notifee/react-native';
import {Platform} from 'react-native';

const CHANNELS = {
  recording: {name: 'Live workout', importance: AndroidImportance.LOW},
  activity: {
    name: 'Goals and workouts',
    importance: AndroidImportance.DEFAULT,
    sound: 'default',
  },
  reminders: {
    name: 'Reminders',
    importance: AndroidImportance.DEFAULT,
    sound: 'default',
  },
};

/** Creates the channel if it is missing, and returns the options for a notification in it. */
export async function prepareChannel(
  channelId: keyof typeof CHANNELS,
): Promise<NotificationAndroid> {
  await notifee.createChannel({id: channelId, ...CHANNELS[channelId]});
  return {
    channelId,
    smallIcon: 'ic_notification',
    color: '#133E87',
    // Without a press action, a tap does not open the app.
    pressAction: {id: 'default'},
  };
}

/** On Android, Notifee renders a title and a body as HTML. */
export function escapeText(text: string): string {
  return Platform.OS === 'android'
    ? text.replace(/[&<>]/g, character => `&#${character.charCodeAt(0)};`)
    : text;
}
