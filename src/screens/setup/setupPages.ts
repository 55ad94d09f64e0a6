import type {IconName} from '../../components/Icon';
import type {MeasureField} from '../../domain/measures';
import {STRIDE_GROUP, WEIGHT_GROUP, GOAL_GROUP} from '../profile/profileText';

export interface SetupPage {
  icon: IconName;
  question: string;
  message: string;
  /** One slider each. The page without fields asks for the units. */
  fields: MeasureField[];
}

export const SETUP_PAGES: SetupPage[] = [
  {
    icon: 'route',
    question: 'Kilometres or miles?',
    message: 'You can change any answer later in your profile.',
    fields: [],
  },
  {...WEIGHT_GROUP, icon: 'scale-bathroom', question: 'What do you weigh?'},
  {...STRIDE_GROUP, icon: 'shoe-print', question: 'How long is your stride?'},
  {
    icon: 'flag-checkered',
    question: 'What’s your daily goal?',
    message: 'Reach either one to meet it.',
    fields: GOAL_GROUP.fields,
  },
];
